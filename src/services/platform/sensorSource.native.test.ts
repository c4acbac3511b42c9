import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';

import { createFakeLifecycle } from '../../../test/fakes/fakeHardware';
import { createSensorSource } from './sensorSource';

function mockSensor() {
  const listeners = new Set<(measurement: object) => void>();
  return {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    getListenerCount: () => listeners.size,
    addListener(listener: (measurement: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    removeAllListeners: () => listeners.clear(),
    emitMeasurement: (measurement: object) =>
      listeners.forEach((listener) => listener(measurement)),
  };
}

jest.mock('expo-sensors', () => ({
  Accelerometer: mockSensor(),
  Gyroscope: mockSensor(),
  DeviceMotion: mockSensor(),
}));

const SENSORS = [Accelerometer, Gyroscope, DeviceMotion];

function emitMeasurement(sensor: object, measurement: object) {
  (sensor as ReturnType<typeof mockSensor>).emitMeasurement(measurement);
}

function emitRotation(timestamp: number) {
  emitMeasurement(DeviceMotion, { rotation: { alpha: 0.1, beta: 0.2, gamma: 0.3, timestamp } });
}

function subscribeSink() {
  const lifecycle = createFakeLifecycle();
  const sink = {
    addAcceleration: jest.fn(),
    addAngularVelocity: jest.fn(),
    addOrientation: jest.fn(),
  };
  const unsubscribe = createSensorSource(lifecycle).subscribe(sink);
  return { lifecycle, sink, unsubscribe };
}

beforeEach(() => {
  for (const sensor of SENSORS) {
    sensor.removeAllListeners();
    jest.mocked(sensor.isAvailableAsync).mockResolvedValue(true);
  }
});

describe('samples', () => {
  it('converts acceleration from g to m/s², and seconds to milliseconds', () => {
    const { sink } = subscribeSink();

    emitMeasurement(Accelerometer, { x: 0, y: -2, z: 1, timestamp: 12.5 });

    expect(sink.addAcceleration).toHaveBeenCalledWith({
      timeMs: 12_500,
      x: 0,
      y: -19.6133,
      z: 9.80665,
    });
  });

  it('keeps angular velocity in rad/s', () => {
    const { sink } = subscribeSink();

    emitMeasurement(Gyroscope, { x: 1, y: 2, z: 3, timestamp: 12.5 });

    expect(sink.addAngularVelocity).toHaveBeenCalledWith({ timeMs: 12_500, x: 1, y: 2, z: 3 });
  });

  it('keeps orientation in radians', () => {
    const { sink } = subscribeSink();

    [12, 12.5].forEach(emitRotation);

    expect(sink.addOrientation).toHaveBeenLastCalledWith({
      timeMs: 12_500,
      alphaRad: 0.1,
      betaRad: 0.2,
      gammaRad: 0.3,
    });
  });

  it('drops the first rotation, which can belong to the previous subscription', () => {
    const { sink } = subscribeSink();

    emitRotation(1);

    expect(sink.addOrientation).not.toHaveBeenCalled();
  });

  it('drops a repeated rotation', () => {
    const { sink } = subscribeSink();

    [1, 2, 2, 3].forEach(emitRotation);

    expect(sink.addOrientation.mock.calls.map(([{ timeMs }]) => timeMs)).toEqual([2000, 3000]);
  });

  it('ignores a DeviceMotion event without a rotation', () => {
    const { sink } = subscribeSink();

    emitMeasurement(DeviceMotion, { interval: 25, orientation: 0 });

    expect(sink.addOrientation).not.toHaveBeenCalled();
  });

  it('disables throttling for the accelerometer only', () => {
    subscribeSink();

    const intervalsMs = SENSORS.map(
      (sensor) => jest.mocked(sensor.setUpdateInterval).mock.lastCall?.[0],
    );
    expect(intervalsMs).toEqual([-1, 7, 25]);
  });
});

describe('listeners', () => {
  it('has none before the first subscription', () => {
    createSensorSource(createFakeLifecycle());

    expect(SENSORS.map((sensor) => sensor.getListenerCount())).toEqual([0, 0, 0]);
  });

  it('has none after the sink unsubscribes', () => {
    const { unsubscribe } = subscribeSink();

    unsubscribe();

    expect(SENSORS.map((sensor) => sensor.getListenerCount())).toEqual([0, 0, 0]);
  });

  it('listens for one DeviceMotion event after a return to the foreground', () => {
    const { lifecycle, unsubscribe } = subscribeSink();
    unsubscribe();

    lifecycle.setForeground(true);
    const listenerCountBeforeEvent = DeviceMotion.getListenerCount();
    emitRotation(1);

    expect([listenerCountBeforeEvent, DeviceMotion.getListenerCount()]).toEqual([1, 0]);
  });

  it('keeps a subscribed sink across a return to the foreground', () => {
    const { lifecycle, sink } = subscribeSink();

    lifecycle.setForeground(true);
    [1, 2].forEach(emitRotation);

    expect(sink.addOrientation).toHaveBeenCalledTimes(1);
  });
});

describe('getAvailability', () => {
  const source = createSensorSource(createFakeLifecycle());

  it('is all when every sensor exists', async () => {
    expect(await source.getAvailability()).toBe('all');
  });

  it.each([
    ['none', 'an accelerometer', Accelerometer],
    ['none', 'a gyroscope', Gyroscope],
    ['no_compass', 'a rotation vector', DeviceMotion],
  ])('is %s without %s', async (expected, _description, missingSensor) => {
    jest.mocked(missingSensor.isAvailableAsync).mockResolvedValue(false);

    expect(await source.getAvailability()).toBe(expected);
  });

  it('is none when the native query fails', async () => {
    jest.mocked(Accelerometer.isAvailableAsync).mockRejectedValue(new Error('ReactContextLost'));

    expect(await source.getAvailability()).toBe('none');
  });
});
