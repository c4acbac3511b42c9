import type { PeerStatus } from '../../src/core/link/watchLink';
import type { Direction } from '../../src/core/model/zone';
import type { SensorAvailability } from '../../src/core/sensors/samples';
import { FAKE_HUB_PORT } from '../fakeHub/fakeHubSettings';

export const PHONE_SIZES = {
  '390x844': { width: 390, height: 844 },
  '360x640': { width: 360, height: 640 },
};

export const WATCH_SIZES = {
  '227': { width: 227, height: 227 },
  '192': { width: 192, height: 192 },
};

export interface Controls {
  hubUrl: string;
  direction: Direction;
  peerState: PeerStatus['state'];
  sensorAvailability: SensorAvailability;
  hasNetwork: boolean;
  isWatchAppOpen: boolean;
  phoneSize: keyof typeof PHONE_SIZES;
  watchSize: keyof typeof WATCH_SIZES;
}

export const DEFAULT_CONTROLS: Controls = {
  hubUrl: `http://127.0.0.1:${FAKE_HUB_PORT}`,
  direction: { headingDeg: 0, pitchDeg: 0 },
  peerState: 'reachable',
  sensorAvailability: 'all',
  hasNetwork: true,
  isWatchAppOpen: true,
  phoneSize: '390x844',
  watchSize: '227',
};
