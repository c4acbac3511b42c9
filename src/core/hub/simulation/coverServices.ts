import { ENTITY_FEATURES, hasFeatures } from '../entityAttributes';
import type { HubEntity } from '../hubEntity';
import {
  defineService,
  percentageSchema,
  requireFeatures,
  type EntityUpdate,
  type ServiceTable,
} from './simulatedService';

const FEATURES = ENTITY_FEATURES.cover;

/** A simulated cover reaches positionPct immediately, without an `opening` or `closing` state. */
function moveCover(cover: HubEntity, positionPct: number): EntityUpdate {
  return {
    state: positionPct === 0 ? 'closed' : 'open',
    attributes: hasFeatures(cover, FEATURES.setPosition) ? { current_position: positionPct } : {},
  };
}

export const COVER_SERVICES: ServiceTable = {
  'cover.open_cover': requireFeatures(
    FEATURES.open,
    defineService({}, (cover) => moveCover(cover, 100)),
  ),
  'cover.close_cover': requireFeatures(
    FEATURES.close,
    defineService({}, (cover) => moveCover(cover, 0)),
  ),
  'cover.toggle': requireFeatures(
    FEATURES.open | FEATURES.close,
    defineService({}, (cover) => moveCover(cover, cover.state === 'closed' ? 100 : 0)),
  ),
  'cover.set_cover_position': requireFeatures(
    FEATURES.setPosition,
    defineService({ position: percentageSchema }, (cover, data) => moveCover(cover, data.position)),
  ),
  'cover.stop_cover': requireFeatures(
    FEATURES.stop,
    defineService({}, () => ({})),
  ),
  'cover.open_cover_tilt': requireFeatures(
    FEATURES.openTilt,
    defineService({}, () => ({ attributes: { current_tilt_position: 100 } })),
  ),
  'cover.close_cover_tilt': requireFeatures(
    FEATURES.closeTilt,
    defineService({}, () => ({ attributes: { current_tilt_position: 0 } })),
  ),
};
