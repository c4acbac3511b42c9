import { systemClock, type Clock } from '../src/core/clock';
import type { WatchLink } from '../src/core/link/watchLink';
import type { SensorAvailability, SensorSink } from '../src/core/sensors/samples';
import type {
  FileTransfer,
  HapticEvent,
  KeyValueStorage,
  PhoneServices,
  SecureStorage,
  TextFile,
  WatchServices,
} from '../src/services/serviceTypes';
import { createId } from './factories';

export function createMemoryStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

export function createMemorySecureStorage(): SecureStorage & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, secret) => void secrets.set(key, secret),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

function createObservableFlag() {
  let value = true;
  const listeners = new Set<(value: boolean) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    onChange(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeLifecycle() {
  const { getValue, setValue, onChange } = createObservableFlag();
  return { isForeground: getValue, setForeground: setValue, onForegroundChange: onChange };
}

export function createFakeNetwork() {
  const { getValue, setValue, onChange } = createObservableFlag();
  return {
    isConnected: async () => getValue(),
    setConnected: setValue,
    onConnectionChange: onChange,
  };
}

/** A SensorSource that forwards the samples written to `input` to its subscribers. */
export function createFakeSensors(initialAvailability: SensorAvailability = 'all') {
  let availability = initialAvailability;
  const sinks = new Set<SensorSink>();
  const input: SensorSink = {
    addAcceleration(sample) {
      if (availability !== 'none') sinks.forEach((sink) => sink.addAcceleration(sample));
    },
    addAngularVelocity(sample) {
      if (availability !== 'none') sinks.forEach((sink) => sink.addAngularVelocity(sample));
    },
    addOrientation(sample) {
      if (availability === 'all') sinks.forEach((sink) => sink.addOrientation(sample));
    },
  };
  return {
    input,
    getAvailability: async () => availability,
    setAvailability(nextAvailability: SensorAvailability) {
      availability = nextAvailability;
    },
    getSubscriberCount: () => sinks.size,
    subscribe(sink: SensorSink) {
      sinks.add(sink);
      return () => void sinks.delete(sink);
    },
  };
}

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

function createFakeFileTransfer() {
  const sharedFiles: TextFile[] = [];
  let pickedText: string | null = null;
  const fileTransfer: FileTransfer = {
    async shareTextFile(file) {
      sharedFiles.push(file);
      return { ok: true };
    },
    deleteSharedFiles() {
      sharedFiles.length = 0;
      return { ok: true };
    },
    async pickTextFile(maxBytes) {
      if (pickedText === null) return { ok: false, errorCode: 'cancelled' };
      if (pickedText.length > maxBytes) return { ok: false, errorCode: 'too_large' };
      return { ok: true, fileName: 'picked.json', text: pickedText };
    },
  };
  return {
    ...fileTransfer,
    sharedFiles,
    /** Sets the content of the file that the picker returns; null cancels the picker. */
    setPickedText(text: string | null) {
      pickedText = text;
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
