import fc from 'fast-check';

import { createSnapMotion, createTremorMotions } from '../../../test/synthetic/armMotions';
import { createPipelineFixture, LAMP } from '../../../test/synthetic/pipelineFixture';
import { createSeededRandom } from '../../../test/synthetic/seededRandom';
import { createSyntheticArm, type SyntheticArm } from '../../../test/synthetic/syntheticArm';
import { GESTURE_KINDS, type GestureKind } from '../model/trigger';
import { playRecording } from '../recording/recording';
import { createRecordingBuffer } from '../recording/recordingBuffer';
import type { SensorSink } from '../sensors/samples';

type MapSample = <Sample extends { timeMs: number }>(sample: Sample) => Sample[];

const kindArbitrary = fc.constantFrom(...GESTURE_KINDS);

function createMappedSink(sink: SensorSink, mapSample: MapSample): SensorSink {
  return {
    addAcceleration: (sample) => mapSample(sample).forEach(sink.addAcceleration),
    addAngularVelocity: (sample) => mapSample(sample).forEach(sink.addAngularVelocity),
    addOrientation: (sample) => mapSample(sample).forEach(sink.addOrientation),
  };
}

/** Loses, corrupts, duplicates or delays about one sample in ten. */
function createFaultySink(sink: SensorSink, seed: number): SensorSink {
  const getRandom = createSeededRandom(seed);
  return createMappedSink(sink, (sample) => {
    const faults = [
      [],
      [{ ...sample, x: NaN, alphaRad: NaN }],
      [{ ...sample, y: 1e300, betaRad: Infinity }],
      [{ ...sample, timeMs: NaN }],
      [sample, { ...sample, x: 40, alphaRad: 2 }],
      [sample, { ...sample, timeMs: sample.timeMs - 30, x: 40, alphaRad: 2 }],
    ];
    return faults[Math.floor(getRandom() * 10 * faults.length)] ?? [sample];
  });
}

it.each([50, 100, 200, 400])('recognizes every gesture at %d Hz with jitter', (sampleRateHz) => {
  const armArbitrary = fc.record({
    seed: fc.nat(),
    rollDeg: fc.integer({ min: -180, max: 180 }),
    forearmAxisSign: fc.constantFrom(1, -1),
  });

  fc.assert(
    fc.property(kindArbitrary, armArbitrary, (kind, armOptions) => {
      const { performGesture, gestures } = createPipelineFixture(
        {},
        { ...armOptions, sampleRateHz, jitterRatio: 0.4 },
      );

      performGesture(kind, {}, 1000);

      expect(gestures).toMatchObject([{ kind, deviceId: LAMP.id }]);
    }),
    { numRuns: 25 },
  );
});

it('recognizes nothing while the arm only aims', () => {
  const directionArbitrary = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -90, max: 90 }),
  });

  fc.assert(
    fc.property(directionArbitrary, directionArbitrary, (direction, nextDirection) => {
      const { arm, advanceTime, gestures } = createPipelineFixture({}, { direction });

      arm.aimAt(nextDirection);
      advanceTime(2500);

      expect(gestures).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

it('neither adds nor loses a gesture among NaN, duplicate, late and lost samples', () => {
  fc.assert(
    fc.property(kindArbitrary, fc.nat(), (kind, seed) => {
      const { arm, pipeline, gestures } = createPipelineFixture();
      const faultySink = createFaultySink(pipeline, seed);
      arm.emitSamples(1000, faultySink);

      arm.performGesture(kind);
      arm.emitSamples(1000, faultySink);

      expect(gestures).toMatchObject([{ kind, deviceId: LAMP.id }]);
    }),
    { numRuns: 25 },
  );
});

describe('a gap', () => {
  const gapArbitrary = fc.integer({ min: 300, max: 1500 });

  function createInterruptedFixture(kind: GestureKind, gapMs: number) {
    const fixture = createPipelineFixture();
    fixture.performGesture(kind, {}, 120);
    fixture.arm.emitSamples(
      gapMs,
      createMappedSink(fixture.pipeline, () => []),
    );
    return fixture;
  }

  it('discards the gesture that it interrupts', () => {
    fc.assert(
      fc.property(kindArbitrary, gapArbitrary, (kind, gapMs) => {
        const { advanceTime, gestures } = createInterruptedFixture(kind, gapMs);

        advanceTime(1000);

        expect(gestures).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });

  it('does not affect the next gesture', () => {
    fc.assert(
      fc.property(kindArbitrary, gapArbitrary, (kind, gapMs) => {
        const { advanceTime, performGesture, gestures } = createInterruptedFixture(kind, gapMs);
        advanceTime(700);

        performGesture(kind, {}, 1000);

        expect(gestures).toMatchObject([{ kind, deviceId: LAMP.id }]);
      }),
      { numRuns: 20 },
    );
  });
});

it('continues after the sensor clock restarts', () => {
  const { pipeline, gestures } = createPipelineFixture();
  const restartedArm = createSyntheticArm({ direction: { headingDeg: 90, pitchDeg: 0 } });
  restartedArm.emitSamples(500, pipeline);

  restartedArm.performGesture('snap');
  restartedArm.emitSamples(1000, pipeline);

  expect(gestures).toMatchObject([{ kind: 'snap', deviceId: LAMP.id }]);
});

it.each(GESTURE_KINDS)('recognizes %s from an arm with a tremor of 0.6 rad/s', (kind) => {
  const { arm, advanceTime, performGesture, gestures } = createPipelineFixture();
  arm.addMotions(createTremorMotions(0.6, 2000));
  advanceTime(1000);

  performGesture(kind, {}, 1000);

  expect(gestures).toMatchObject([{ kind, deviceId: LAMP.id }]);
});

it('ignores a knock while the gyroscope is stalled', () => {
  const { arm, pipeline, gestures } = createPipelineFixture();

  arm.performNonSnap({ peakAcceleration: 30 });
  arm.emitSamples(2000, { ...pipeline, addAngularVelocity() {} });

  expect(gestures).toEqual([]);
});

describe.each([
  ['accelerations', 'angularVelocities', 'orientations'],
  ['orientations', 'angularVelocities', 'accelerations'],
] as const)('with streams delivered in batches of %s, %s, %s', (...streamNames) => {
  const emptyRecording = createRecordingBuffer(1).getRecording();

  function deliverBatches(arm: SyntheticArm, sink: SensorSink, batchMs: number) {
    for (let elapsedMs = 0; elapsedMs < 1200; elapsedMs += batchMs) {
      const batch = createRecordingBuffer(1);
      arm.emitSamples(batchMs, batch);
      for (const name of streamNames) {
        playRecording({ ...emptyRecording, [name]: batch.getRecording()[name] }, sink);
      }
    }
  }

  describe.each([60, 200])('of %d ms', (batchMs) => {
    it.each(GESTURE_KINDS)('recognizes %s', (kind) => {
      const { arm, pipeline, gestures } = createPipelineFixture();

      arm.performGesture(kind);
      deliverBatches(arm, pipeline, batchMs);

      expect(gestures).toMatchObject([{ kind, deviceId: LAMP.id }]);
    });

    it('ignores the impact that ends a short fall of the hand', () => {
      const { arm, pipeline, gestures } = createPipelineFixture();
      const fall = { startMs: 0, durationMs: 120, turn: { pitchDeg: -16 } };

      arm.addMotions([fall, createSnapMotion(100, 80)]);
      deliverBatches(arm, pipeline, batchMs);

      expect(gestures).toEqual([]);
    });
  });
});
