import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { GESTURE_KINDS } from '../../src/core/model/trigger';
import type { Direction } from '../../src/core/model/zone';
import { common } from '../../src/i18n/en/common';
import { AimButtons } from './AimButtons';
import type { Simulator } from './createSimulator';
import { AngleField } from './fields';

export function ArmPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const { arm, controlStore, appStore } = simulator;
  const direction = useStore(controlStore, (controls) => controls.direction);
  const watch = useStore(appStore, (state) => state.watch);

  function aimArm(change: Partial<Direction>): void {
    controlStore.setState({ direction: { ...direction, ...change } });
  }

  return (
    <section aria-label="Arm">
      <h2>Aim the arm</h2>
      <div className="buttons">
        {watch && <AimButtons runtime={watch.runtime} onAim={aimArm} />}
        <button onClick={() => aimArm({ pitchDeg: -85 })}>Lower the arm</button>
        <button onClick={() => aimArm({ pitchDeg: 0 })}>Level</button>
      </div>
      <AngleField
        label="Heading"
        min={0}
        max={359}
        value={direction.headingDeg}
        onChange={(headingDeg) => aimArm({ headingDeg })}
      />
      <AngleField
        label="Pitch"
        min={-90}
        max={90}
        value={direction.pitchDeg}
        onChange={(pitchDeg) => aimArm({ pitchDeg })}
      />
      <h2>Make a gesture</h2>
      <div className="buttons">
        {GESTURE_KINDS.map((kind) => (
          <button key={kind} onClick={() => arm.performGesture(kind)}>
            {common.triggers[kind]}
          </button>
        ))}
        <button onClick={() => arm.performGesture('rotate', { rotationSign: -1 })}>
          Rotate back
        </button>
        <button onClick={() => arm.performNonSnap()}>Other movement</button>
      </div>
      <p>These emit synthetic sensor samples. To tap, click the watch.</p>
    </section>
  );
}
