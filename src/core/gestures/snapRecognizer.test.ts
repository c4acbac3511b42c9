import fc from 'fast-check';

import { createPipelineFixture, LAMP } from '../../../test/synthetic/pipelineFixture';
import { createProfile } from '../../../test/synthetic/syntheticTraining';

const profiles = [createProfile('double_snap', { windowMinMs: 220, windowMaxMs: 380 })];

describe('a single snap', () => {
  it('is announced at once', () => {
    const { performGesture, firstSnaps } = createPipelineFixture();

    performGesture('snap', {}, 100);

    expect(firstSnaps).toMatchObject([{ deviceId: LAMP.id }]);
  });

  it.each([
    [380, []],
    [480, ['snap']],
  ])('waits for the window to end: after %d ms, %j', (durationMs, expectedKinds) => {
    const { performGesture, listKinds } = createPipelineFixture({ profiles });

    performGesture('snap', {}, durationMs);

    expect(listKinds()).toEqual(expectedKinds);
  });

  it('counts each time when it is repeated', () => {
    const { performGesture, listKinds } = createPipelineFixture({ profiles });

    for (let count = 0; count < 3; count += 1) performGesture('snap', {}, 660);

    expect(listKinds()).toEqual(['snap', 'snap', 'snap']);
  });

  it('is discarded when weaker spikes follow, as in typing', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture('snap', { peakAcceleration: 20 }, 250);
    performGesture('snap', { peakAcceleration: 6 });

    expect(listKinds()).toEqual([]);
  });

  it('needs a new pose after a bump has followed the previous snap', () => {
    const { performGesture, listKinds } = createPipelineFixture();
    performGesture('snap', { peakAcceleration: 20 }, 800);
    performGesture('snap', { peakAcceleration: 8 }, 300);

    performGesture('snap', { peakAcceleration: 20 });

    expect(listKinds()).toEqual(['snap']);
  });

  it.each([
    [12, []],
    [50, ['snap']],
  ])('of %d m/s² from a drifting arm fires %j', (peakAcceleration, expectedKinds) => {
    const { arm, advanceTime, performGesture, listKinds } = createPipelineFixture();
    arm.addMotions([{ startMs: 0, durationMs: 500, turn: { headingDeg: 4 } }]);
    advanceTime(500);

    performGesture('snap', { peakAcceleration });

    expect(listKinds()).toEqual(expectedKinds);
  });
});

describe('two snaps', () => {
  it.each([
    [200, 'snap'],
    [220, 'double_snap'],
    [300, 'double_snap'],
    [380, 'double_snap'],
    [400, 'snap'],
    [620, 'snap'],
  ])('%d ms apart fire one %s in a window of 220-380 ms', (gapMs, expectedKind) => {
    const { performGesture, listKinds } = createPipelineFixture({ profiles });

    performGesture('double_snap', { gapMs });

    expect(listKinds()).toEqual([expectedKind]);
  });

  it('fire nothing when the second is just under the threshold', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture('snap', { peakAcceleration: 14 }, 300);
    performGesture('snap', { peakAcceleration: 9 });

    expect(listKinds()).toEqual([]);
  });

  it('never fire both a single and a double snap', () => {
    const caseArbitrary = fc.record({
      gapMs: fc.integer({ min: 40, max: 1200 }),
      windowMinMs: fc.integer({ min: 80, max: 400 }),
      windowMaxMs: fc.integer({ min: 400, max: 800 }),
      sampleRateHz: fc.constantFrom(50, 100, 200, 400),
      seed: fc.nat(),
    });

    fc.assert(
      fc.property(caseArbitrary, ({ gapMs, windowMinMs, windowMaxMs, ...armOptions }) => {
        const { performGesture, listKinds } = createPipelineFixture(
          { profiles: [createProfile('double_snap', { windowMinMs, windowMaxMs })] },
          { ...armOptions, jitterRatio: 0.4 },
        );

        performGesture('double_snap', { gapMs }, 2500);

        expect(listKinds()).not.toEqual(expect.arrayContaining(['snap', 'double_snap']));
      }),
      { numRuns: 50 },
    );
  });
});

describe('Instant snap', () => {
  it('fires without the wait', () => {
    const { performGesture, listKinds } = createPipelineFixture({
      instantSnapDeviceIds: [LAMP.id],
    });

    performGesture('snap', {}, 100);

    expect(listKinds()).toEqual(['snap']);
  });

  it('fires once for a double snap', () => {
    const { performGesture, listKinds } = createPipelineFixture({
      instantSnapDeviceIds: [LAMP.id],
    });

    performGesture('double_snap');

    expect(listKinds()).toEqual(['snap']);
  });
});

describe('suppression', () => {
  it.each([
    [200, []],
    [320, ['snap']],
  ])('of 300 ms turns a snap after %d ms into %j', (delayMs, expectedKinds) => {
    const { pipeline, advanceTime, performGesture, listKinds } = createPipelineFixture();

    pipeline.suppressSnaps(300);
    advanceTime(delayMs);
    performGesture('snap');

    expect(listKinds()).toEqual(expectedKinds);
  });

  it.each([
    [40, []],
    [120, []],
    [300, ['snap']],
  ])('that starts %d ms after a spike leaves %j', (delayMs, expectedKinds) => {
    const { pipeline, advanceTime, performGesture, listKinds } = createPipelineFixture();
    performGesture('snap', {}, delayMs);

    pipeline.suppressSnaps(300);
    advanceTime(1000);

    expect(listKinds()).toEqual(expectedKinds);
  });
});
