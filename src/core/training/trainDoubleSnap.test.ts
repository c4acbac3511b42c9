import { STILL_POSE } from '../gestures/poseMotion';
import { trainDoubleSnap } from './trainDoubleSnap';
import { MIN_RELIABLE_QUALITY } from './trainingPlan';

function trainOnGaps(gapsMs: (number | null)[]) {
  return trainDoubleSnap(gapsMs.map((gapMs) => ({ type: 'double_snap', gapMs, pose: STILL_POSE })));
}

it.each([
  [260, 340, 220, 380],
  [90, 210, 80, 270],
  [600, 780, 510, 800],
])(
  'turns gaps of %d and %d ms into a window of %d-%d ms',
  (shortMs, longMs, windowMinMs, windowMaxMs) => {
    const fit = trainOnGaps([shortMs, longMs, shortMs, longMs, shortMs, longMs]);

    expect(fit?.parameters).toMatchObject({ windowMinMs, windowMaxMs });
  },
);

it('leaves invalid pairs out of the window', () => {
  const fit = trainOnGaps([260, 340, 260, 340, 260, 340, null, 900]);

  expect(fit?.parameters).toMatchObject({ windowMinMs: 220, windowMaxMs: 380 });
});

it('fails with five valid pairs', () => {
  expect(trainOnGaps([260, 340, 260, 340, 260, 79, 801, null])).toBeNull();
});

it('warns about a window narrower than 100 ms', () => {
  const fit = trainOnGaps([280, 320, 280, 320, 280, 320, 280, 320]);

  expect(fit?.quality).toBeLessThan(MIN_RELIABLE_QUALITY);
});
