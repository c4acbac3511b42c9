import type { PipelineConfig } from '../../core/gestures/pipelineTypes';
import { findMapping } from '../../core/model/homeQueries';
import type { ForearmAxisSign, SensorAvailability } from '../../core/sensors/samples';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getHome, getPointingLocation } from '../runtime/runtimeQueries';

/** Left wrist, crown toward the hand. It applies until the user has lowered their arm once. */
const DEFAULT_FOREARM_AXIS_SIGN: ForearmAxisSign = 1;

/** Returns the configuration that Live and Practice share, so that both recognize alike. */
export function getPipelineConfig(
  runtime: WatchRuntime,
  availability: SensorAvailability,
): PipelineConfig {
  const home = getHome(runtime);
  const location = getPointingLocation(runtime);
  const { chosenDeviceId, forearmAxisSign } = runtime.preferencesStore.getState().preferences;
  const devices = location?.devices ?? [];
  const deviceIds = devices.map(({ id }) => id);
  const isInstantSnapOn = runtime.snapshotStore.getState().snapshot?.instantSnap ?? false;

  return {
    devices,
    profiles: home.profiles,
    forearmAxisSign: forearmAxisSign ?? DEFAULT_FOREARM_AXIS_SIGN,
    headingOffsetDeg: location
      ? runtime.getHeadingOffsetDeg(location.room.id, location.position?.id ?? null)
      : 0,
    fixedDeviceId:
      availability === 'all' ? null : (deviceIds.find((id) => id === chosenDeviceId) ?? null),
    instantSnapDeviceIds: isInstantSnapOn
      ? deviceIds.filter((id) => !findMapping(home, id, 'double_snap'))
      : [],
  };
}
