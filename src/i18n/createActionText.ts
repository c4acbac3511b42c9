import type { TFunction } from 'i18next';

import {
  findCatalogAction,
  getTriggerActionId,
  listDomainActions,
} from '../core/actions/actionCatalog';
import {
  getDisplayValue,
  type ActionParameter,
  type CatalogActionId,
  type ParameterizedActionId,
} from '../core/actions/catalog/catalogAction';
import type { ActionMapping, MappingData } from '../core/model/actionMapping';
import type { ActionMessage, EntitySummary } from '../core/model/actionOutcome';
import { getEntityDomain } from '../core/model/device';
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
  /** "Brighter by 20%" */
  formatMapping(mapping: Pick<ActionMapping, 'trigger' | 'service' | 'data'>): string;
}

function isKnownState(state: string): state is keyof typeof actions.states {
  return Object.hasOwn(actions.states, state);
}

function isParameterized(actionId: CatalogActionId): actionId is ParameterizedActionId {
  return actionId in actions.descriptions;
}

export function createActionText(t: TFunction): ActionText {
  function formatState(state: string): string {
    return isKnownState(state) ? t(`actions.states.${state}`) : state.replace(/_/g, ' ');
  }

  function formatMainState({ entityDomain, state, stateUnit }: EntitySummary): string {
    if (state === 'unavailable') return formatState(state);
    if (STATELESS_DOMAIN_MESSAGES.has(entityDomain)) return formatState('ready');
    if (entityDomain === 'script') return formatState(state === 'on' ? 'running' : 'ready');
    if (stateUnit && Number.isFinite(Number(state))) {
      return t('actions.units.quantity', { value: Number(state), unit: stateUnit });
    }
    return formatState(state);
  }

  function formatDetail(summary: EntitySummary): string | null {
    const { isMuted, levelPct, temperatures = [], temperatureUnit: unit } = summary;
    const [value, secondValue] = temperatures;
    if (isMuted) return formatState('muted');
    if (levelPct !== undefined) return t('actions.units.percent', { value: levelPct });
    if (secondValue !== undefined) return t('actions.units.range', { value, secondValue, unit });
    return value === undefined ? null : t('actions.units.quantity', { value, unit });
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
    if (message.code === 'hub_rejected' && message.detail) {
      return t('actions.messages.hub_rejected_with_detail', { detail: message.detail });
    }
    return t(`actions.messages.${message.code}`);
  }

  function formatColorTemperature(kelvin: number): string {
    if (kelvin <= MAX_WARM_KELVIN) return t('actions.colorTemperatures.warm', { kelvin });
    if (kelvin <= MAX_NEUTRAL_KELVIN) return t('actions.colorTemperatures.neutral', { kelvin });
    return t('actions.colorTemperatures.cool', { kelvin });
  }

  function formatParameter(parameter: ActionParameter, data: MappingData): string {
    if (parameter.kind === 'choice') {
      const option = String(data[parameter.dataKey]);
      return parameter.name === 'hvacMode' ? formatState(option) : option;
    }
    const value = getDisplayValue(parameter, data);
    return parameter.unit === 'kelvin'
      ? formatColorTemperature(value)
      : t(`actions.units.${parameter.unit}`, { value });
  }

  return {
    formatState,
    formatEntitySummary,
    formatActionMessage,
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
