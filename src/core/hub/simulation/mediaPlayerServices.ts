import { z } from 'zod/v3';

import { clampNumber } from '../../clampNumber';
import { ENTITY_FEATURES, getNumberAttribute, hasFeatures } from '../entityAttributes';
import {
  defineService,
  defineStateService,
  requireFeatures,
  type ServiceTable,
  type SimulatedService,
} from './simulatedService';

const FEATURES = ENTITY_FEATURES.mediaPlayer;
const VOLUME_STEP_PCT = 10;

/** Either `volumeStep` or `volumeSet` enables a step. */
function defineVolumeStepService(stepPct: number): SimulatedService {
  const stepVolume = defineService({}, (player) => {
    const volumePct = Math.round((getNumberAttribute(player, 'volume_level') ?? 0) * 100);
    return { attributes: { volume_level: clampNumber(volumePct + stepPct, 0, 100) / 100 } };
  });
  return (player, data, timestamp) =>
    hasFeatures(player, FEATURES.volumeStep)
      ? stepVolume(player, data, timestamp)
      : requireFeatures(FEATURES.volumeSet, stepVolume)(player, data, timestamp);
}

function defineTrackStepService(trackStep: number): SimulatedService {
  return defineService({}, (player) => {
    const trackNumber = getNumberAttribute(player, 'media_track') ?? 1;
    return { attributes: { media_track: Math.max(1, trackNumber + trackStep) } };
  });
}

export const MEDIA_PLAYER_SERVICES: ServiceTable = {
  'media_player.turn_on': requireFeatures(FEATURES.turnOn, defineStateService('playing')),
  'media_player.turn_off': requireFeatures(FEATURES.turnOff, defineStateService('off')),
  'media_player.toggle': requireFeatures(
    FEATURES.turnOn | FEATURES.turnOff,
    defineService({}, ({ state }) => ({ state: state === 'off' ? 'playing' : 'off' })),
  ),
  'media_player.media_play': requireFeatures(FEATURES.play, defineStateService('playing')),
  'media_player.media_pause': requireFeatures(FEATURES.pause, defineStateService('paused')),
  'media_player.media_stop': requireFeatures(FEATURES.stop, defineStateService('idle')),
  'media_player.media_play_pause': requireFeatures(
    FEATURES.play | FEATURES.pause,
    defineService({}, ({ state }) => ({ state: state === 'playing' ? 'paused' : 'playing' })),
  ),
  'media_player.media_next_track': requireFeatures(FEATURES.nextTrack, defineTrackStepService(1)),
  'media_player.media_previous_track': requireFeatures(
    FEATURES.previousTrack,
    defineTrackStepService(-1),
  ),
  'media_player.volume_up': defineVolumeStepService(VOLUME_STEP_PCT),
  'media_player.volume_down': defineVolumeStepService(-VOLUME_STEP_PCT),
  'media_player.volume_set': requireFeatures(
    FEATURES.volumeSet,
    defineService({ volume_level: z.coerce.number().min(0).max(1) }, (_player, attributes) => ({
      attributes,
    })),
  ),
  'media_player.volume_mute': requireFeatures(
    FEATURES.volumeMute,
    defineService({ is_volume_muted: z.boolean() }, (_player, attributes) => ({ attributes })),
  ),
  'media_player.select_source': requireFeatures(
    FEATURES.selectSource,
    defineService({ source: z.string() }, (_player, attributes) => ({ attributes })),
  ),
};
