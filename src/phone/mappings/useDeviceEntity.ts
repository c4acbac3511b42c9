import { useEffect } from 'react';

import { listCatalogActions, listDomainActions } from '../../core/actions/actionCatalog';
import type { CatalogAction } from '../../core/actions/catalog/catalogAction';
import { summarizeEntity } from '../../core/actions/summarizeEntity';
import { findRequiredEntityDomain } from '../../core/hub/entityLinks';
import type { EntitySummary } from '../../core/model/actionOutcome';
import type { Device } from '../../core/model/device';
import { useIsDemo } from '../common/useIsDemo';
import { useTemperatureUnit } from '../entities/useTemperatureUnit';
import { useEntityStore, useHomeStore, useHubStore } from '../runtime/PhoneRuntimeContext';

export type EntityProblem = 'unlinked' | 'missing' | 'unreachable' | 'unauthorized' | 'noHub';

interface DeviceEntity {
  summary: EntitySummary | null;
  problem: EntityProblem | null;
  /** The actions that the entity supports, or all of its domain while the entity is unknown. */
  catalogActions: CatalogAction[];
}

export function useDeviceEntity(device: Device): DeviceEntity {
  const { status, errorCode, entitiesById, loadEntities } = useEntityStore((state) => state);
  const { connection, needsToken } = useHubStore((state) => state);
  const isDemo = useIsDemo();
  const entityDomain = useHomeStore((state) => findRequiredEntityDomain(state.home, device));
  const entity = device.entityId === null ? undefined : entitiesById.get(device.entityId);
  const unit = useTemperatureUnit();

  // A list that loaded earlier has an old state, and a media player's features change with it.
  useEffect(() => {
    if (!needsToken) void loadEntities();
  }, [loadEntities, needsToken, connection?.id]);

  function findProblem(): EntityProblem | null {
    if (device.entityId === null) return 'unlinked';
    if (needsToken && !isDemo) return 'unauthorized';
    if (status === 'failed') return errorCode === 'no_hub' ? 'noHub' : 'unreachable';
    if (status !== 'ready' || entity) return null;
    return isDemo ? 'unlinked' : 'missing';
  }

  return {
    summary: entity ? summarizeEntity(entity, unit) : null,
    problem: findProblem(),
    catalogActions: entity
      ? listCatalogActions(entity, unit)
      : listDomainActions(entityDomain ?? '', unit),
  };
}
