import { createSyntheticArm } from '../../../test/synthetic/syntheticArm';
import { createRecordingBuffer } from './recordingBuffer';

it('keeps only the last maxDurationMs', () => {
  const buffer = createRecordingBuffer(1, 60);

  createSyntheticArm({ sampleRateHz: 50 }).emitSamples(1000, buffer);

  const timesMs = buffer.getRecording().accelerations.map(({ timeMs }) => timeMs);
  expect(timesMs).toEqual([920, 940, 960, 980]);
});

it.each([10, 5, NaN])('drops a sample at %d ms that follows one at 10 ms', (timeMs) => {
  const buffer = createRecordingBuffer(1);
  buffer.addAcceleration({ timeMs: 10, x: 0, y: 0, z: 9.8 });

  buffer.addAcceleration({ timeMs, x: 0, y: 0, z: 9.8 });

  expect(buffer.getRecording().accelerations).toHaveLength(1);
});
