import type { SensorAvailability, SensorSink } from '../../src/core/sensors/samples';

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
