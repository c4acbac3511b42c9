import { DEFAULT_PARAMETERS } from '../gestures/gestureParameters';
import { STILL_POSE } from '../gestures/poseMotion';
import type { SnapFeatures } from '../gestures/snapCandidate';
import { MIN_RELIABLE_QUALITY } from './trainingPlan';
import type { TrainingSample } from './trainingSample';
import { trainSnap } from './trainSnap';

function createFeatures(peak: number): SnapFeatures {
  return {
    peak,
    envelope: DEFAULT_PARAMETERS.snap.templateVector,
    pose: STILL_POSE,
    wristRollDeg: 20,
  };
}

/** Returns ten snaps and ten non-snaps, whose peaks rise by 1 m/s² from the given ones. */
function createSamples(
  snapPeak: number,
  nonSnapPeak: number,
  snapOverrides: Partial<SnapFeatures> = {},
): TrainingSample[] {
  return Array.from({ length: 10 }, (_, index): TrainingSample[] => [
    { type: 'snap', ...createFeatures(snapPeak + index), ...snapOverrides },
    { type: 'non_snap', peak: nonSnapPeak + index, spikes: [createFeatures(nonSnapPeak + index)] },
  ]).flat();
}

it('sets the threshold midway between the snap P10 and the non-snap P90', () => {
  const fit = trainSnap(createSamples(30, 2));

  expect(fit?.parameters.peakThreshold).toBeCloseTo((30.9 + 10.1) / 2);
});

it('gives full quality to peaks that are far apart', () => {
  expect(trainSnap(createSamples(30, 2))?.quality).toBe(1);
});

it('scales the quality by the peak margin', () => {
  const fit = trainSnap(createSamples(30, 15));

  expect(fit?.quality).toBeCloseTo(0.5 + (30.9 - 23.1) / 30.9);
});

it('warns when the peaks overlap', () => {
  expect(trainSnap(createSamples(30, 23))?.quality).toBeLessThan(MIN_RELIABLE_QUALITY);
});

it('widens only the pose limits that the snaps exceed', () => {
  const fit = trainSnap(createSamples(30, 2, { pose: { ...STILL_POSE, turnDeg: 10 } }));

  expect(fit?.parameters.poseLimits).toEqual({
    ...DEFAULT_PARAMETERS.snap.poseLimits,
    turnDeg: 15,
  });
});

it('accepts 45° of wrist roll on each side of the trained roll', () => {
  const fit = trainSnap(createSamples(30, 2, { wristRollDeg: 90 }));

  expect(fit?.parameters).toMatchObject({ wristRollMinDeg: 45, wristRollMaxDeg: 135 });
});

it('fails without non-snaps', () => {
  const snaps = createSamples(30, 2).filter(({ type }) => type === 'snap');

  expect(trainSnap(snaps)).toBeNull();
});
