import type { TFunction } from 'i18next';

import {
  findCatalogAction,
  getTriggerActionId,
  listDomainActions,
} from '../core/actions/actionCatalog';
import {
  getDisplayValue,
  type ActionParameter,
  type NumberParameter,
} from '../core/actions/catalog/actionParameter';
import type {
  CatalogActionId,
  ParameterizedActionId,
} from '../core/actions/catalog/catalogActionId';
import type { ActionMapping, MappingData } from '../core/model/actionMapping';
import type { ActionMessage, EntitySummary } from '../core/model/actionOutcome';
import { getEntityDomain } from '../core/model/device';
import type { Formatters } from './createFormatters';
import { actions } from './en/actions';

const MAX_WARM_KELVIN = 3_300;
const MAX_NEUTRAL_KELVIN = 5_000;

/** The state of these domains is the time of their last use, which says nothing to the user. */
const STATELESS_DOMAIN_MESSAGES = new Map<string, 'activated' | 'pressed'>([
  ['scene', 'activated'],
  ['button', 'pressed'],
  ['input_button', 'pressed'],
]);

export interface ActionText {
  /** "Heat". A state that Tino does not know is shown as the hub spells it. */
  formatState(state: string): string;
  /** "On · 60%" */
  formatEntitySummary(summary: EntitySummary): string;
  /** "Hub unreachable" */
  formatActionMessage(message: ActionMessage): string;
  /** "20%", "21.5°" or "2700 K" */
  formatQuantity(value: number, unit: NumberParameter['unit']): string;
  /** "Brighter by 20%" */
  formatMapping(mapping: Pick<ActionMapping, 'trigger' | 'service' | 'data'>): string;
}

function isKnownState(state: string): state is keyof typeof actions.states {
  return Object.hasOwn(actions.states, state);
}

function isParameterized(actionId: CatalogActionId): actionId is ParameterizedActionId {
  return actionId in actions.descriptions;
}

export function createActionText(t: TFunction, formatters: Formatters): ActionText {
  const { formatNumber, formatPercent } = formatters;

  function formatState(state: string): string {
    return isKnownState(state) ? t(`actions.states.${state}`) : state.replace(/_/g, ' ');
  }

  function formatMainState({ entityDomain, state, stateUnit }: EntitySummary): string {
    if (state === 'unavailable') return formatState(state);
    if (STATELESS_DOMAIN_MESSAGES.has(entityDomain)) return formatState('ready');
    if (entityDomain === 'script') return formatState(state === 'on' ? 'running' : 'ready');
    if (stateUnit && Number.isFinite(Number(state))) {
      return `${formatNumber(Number(state))}\u00a0${stateUnit}`;
    }
    return formatState(state);
  }

  function formatDetail(summary: EntitySummary): string | null {
    const { isMuted, levelPct, temperatures, temperatureUnit = '°' } = summary;
    if (isMuted) return formatState('muted');
    if (levelPct !== undefined) return formatPercent(levelPct / 100);
    if (!temperatures) return null;
    return `${temperatures.map((value) => formatNumber(value)).join('–')}\u00a0${temperatureUnit}`;
  }

  function formatEntitySummary(summary: EntitySummary): string {
    const detail = formatDetail(summary);
    return detail ? `${formatMainState(summary)} · ${detail}` : formatMainState(summary);
  }

  function formatActionMessage(message: ActionMessage): string {
    if (message.code === 'state') {
      const statelessCode = STATELESS_DOMAIN_MESSAGES.get(message.summary.entityDomain);
      return statelessCode
        ? t(`actions.messages.${statelessCode}`)
        : formatEntitySummary(message.summary);
    }
    return t(`actions.messages.${message.code}`);
  }

  function formatQuantity(value: number, unit: NumberParameter['unit']): string {
    if (unit === 'percent') return formatPercent(value / 100);
    return unit === 'degrees' ? `${formatNumber(value)}°` : `${value}\u00a0K`;
  }

  function formatColorTemperature(kelvin: number): string {
    const value = formatQuantity(kelvin, 'kelvin');
    if (kelvin <= MAX_WARM_KELVIN) return t('actions.colorTemperatures.warm', { value });
    if (kelvin <= MAX_NEUTRAL_KELVIN) return t('actions.colorTemperatures.neutral', { value });
    return t('actions.colorTemperatures.cool', { value });
  }

  function formatParameter(parameter: ActionParameter, data: MappingData): string {
    if (parameter.kind === 'choice') {
      const option = String(data[parameter.dataKey]);
      return parameter.name === 'hvacMode' ? formatState(option) : option;
    }
    const value = getDisplayValue(parameter, data);
    return parameter.unit === 'kelvin'
      ? formatColorTemperature(value)
      : formatQuantity(value, parameter.unit);
  }

  return {
    formatState,
    formatEntitySummary,
    formatActionMessage,
    formatQuantity,
    formatMapping(mapping) {
      // The temperature unit affects only limits and defaults, which a description does not use.
      const domainActions = listDomainActions(getEntityDomain(mapping.service), '°C');
      const action = findCatalogAction(domainActions, mapping);
      if (!action) return t('actions.names.custom');

      const actionId = getTriggerActionId(action, mapping.trigger);
      if (!isParameterized(actionId)) return t(`actions.names.${actionId}`);
      const [value, secondValue] = action.parameters.map((parameter) =>
        formatParameter(parameter, mapping.data),
      );
      return t(`actions.descriptions.${actionId}`, { value, secondValue });
    },
  };
}
