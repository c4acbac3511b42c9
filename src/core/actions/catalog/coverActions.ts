import { ENTITY_FEATURES, hasFeatures } from '../../hub/entityAttributes';
import type { HubEntity } from '../../hub/hubEntity';
import { definePercentParameter } from './actionParameter';
import { defineAction, type CatalogAction } from './catalogAction';

const FEATURES = ENTITY_FEATURES.cover;

export function listCoverActions(entity: HubEntity): CatalogAction[] {
  const canOpen = hasFeatures(entity, FEATURES.open);
  const canClose = hasFeatures(entity, FEATURES.close);
  return [
    defineAction('open_or_close', 'cover.toggle', { isSupported: canOpen && canClose }),
    defineAction('open', 'cover.open_cover', { isSupported: canOpen }),
    defineAction('close', 'cover.close_cover', { isSupported: canClose }),
    defineAction('stop', 'cover.stop_cover', { isSupported: hasFeatures(entity, FEATURES.stop) }),
    defineAction('set_position', 'cover.set_cover_position', {
      isSupported: hasFeatures(entity, FEATURES.setPosition),
      parameters: [definePercentParameter({ name: 'position', dataKey: 'position' })],
    }),
    defineAction('open_tilt', 'cover.open_cover_tilt', {
      isSupported: hasFeatures(entity, FEATURES.openTilt),
    }),
    defineAction('close_tilt', 'cover.close_cover_tilt', {
      isSupported: hasFeatures(entity, FEATURES.closeTilt),
    }),
  ];
}
