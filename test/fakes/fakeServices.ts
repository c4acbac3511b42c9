import { systemClock, type Clock } from '../../src/core/clock';
import type { WatchLink } from '../../src/core/link/watchLink';
import type { SensorAvailability } from '../../src/core/sensors/samples';
import type { HapticEvent, PhoneServices, WatchServices } from '../../src/services/serviceTypes';
import { createId } from '../fixtures/factories';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createFakeLifecycle, createFakeNetwork, createFakeSensors } from './fakeHardware';
import { createMemorySecureStorage, createMemoryStorage } from './memoryStorage';

interface FakeServiceOptions {
  watchLink: WatchLink;
  createHubClient: PhoneServices['createHubClient'];
  clock?: Clock;
  systemLocales?: string[];
}

function createCommonServices(options: FakeServiceOptions) {
  const { watchLink, createHubClient, clock = systemClock, systemLocales = ['en-US'] } = options;
  const screen = { isKeptAwake: false };
  return {
    clock,
    createId,
    watchLink,
    createHubClient,
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    lifecycle: createFakeLifecycle(),
    getSystemLocales: () => systemLocales,
    screen,
    setKeepAwake(isEnabled: boolean) {
      screen.isKeptAwake = isEnabled;
    },
  };
}

export function createFakePhoneServices(options: FakeServiceOptions) {
  const hapticEvents: HapticEvent[] = [];
  const clipboard = { text: '' };
  const services = {
    ...createCommonServices(options),
    appVersion: '1.0.0',
    files: createFakeFileTransfer(),
    playHaptic: (event: HapticEvent) => void hapticEvents.push(event),
    readClipboard: async () => clipboard.text,
  } satisfies PhoneServices;
  return { ...services, hapticEvents, clipboard };
}

export function createFakeWatchServices(
  options: FakeServiceOptions & { sensorAvailability?: SensorAvailability },
) {
  /** The number of pulses in each pattern played: 1 for success, 2 for failure. */
  const vibrationPulseCounts: number[] = [];
  const services = {
    ...createCommonServices(options),
    sensors: createFakeSensors(options.sensorAvailability),
    network: createFakeNetwork(),
    playVibration: (patternMs: number[]) => void vibrationPulseCounts.push(patternMs.length / 2),
  } satisfies WatchServices;
  return { ...services, vibrationPulseCounts };
}
