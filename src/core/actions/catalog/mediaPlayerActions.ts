import { ENTITY_FEATURES, getStringListAttribute, hasFeatures } from '../../hub/entityAttributes';
import type { HubEntity } from '../../hub/hubEntity';
import { definePercentParameter } from './actionParameter';
import { defineAction, definePowerActions, type CatalogAction } from './catalogAction';

const FEATURES = ENTITY_FEATURES.mediaPlayer;

const VOLUME_PARAMETER = definePercentParameter({
  name: 'volume',
  dataKey: 'volume_level',
  defaultValue: 30,
  displayFactor: 100,
});

export function listMediaPlayerActions(entity: HubEntity): CatalogAction[] {
  const canSetVolume = hasFeatures(entity, FEATURES.volumeSet);
  const canStepVolume = canSetVolume || hasFeatures(entity, FEATURES.volumeStep);
  const sources = getStringListAttribute(entity, 'source_list');
  return [
    ...definePowerActions('media_player', {
      canTurnOn: hasFeatures(entity, FEATURES.turnOn),
      canTurnOff: hasFeatures(entity, FEATURES.turnOff),
    }),
    defineAction('play_pause', 'media_player.media_play_pause', {
      isSupported: hasFeatures(entity, FEATURES.play | FEATURES.pause),
    }),
    defineAction('volume_up', 'media_player.volume_up', { isSupported: canStepVolume }),
    defineAction('volume_down', 'media_player.volume_down', { isSupported: canStepVolume }),
    defineAction('set_volume', 'media_player.volume_set', {
      isSupported: canSetVolume,
      parameters: [VOLUME_PARAMETER],
    }),
    defineAction('mute', 'media_player.volume_mute', {
      isSupported: hasFeatures(entity, FEATURES.volumeMute),
      fixedData: { is_volume_muted: true },
    }),
    defineAction('unmute', 'media_player.volume_mute', {
      isSupported: hasFeatures(entity, FEATURES.volumeMute),
      fixedData: { is_volume_muted: false },
    }),
    defineAction('next_track', 'media_player.media_next_track', {
      isSupported: hasFeatures(entity, FEATURES.nextTrack),
    }),
    defineAction('previous_track', 'media_player.media_previous_track', {
      isSupported: hasFeatures(entity, FEATURES.previousTrack),
    }),
    defineAction('select_source', 'media_player.select_source', {
      isSupported: hasFeatures(entity, FEATURES.selectSource),
      parameters: [{ kind: 'choice', name: 'source', dataKey: 'source', options: sources }],
    }),
  ];
}
