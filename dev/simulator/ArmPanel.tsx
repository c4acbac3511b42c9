import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Direction } from '../../src/core/model/zone';
import { AimButtons } from './AimButtons';
import type { Simulator } from './createSimulator';
import { AngleField } from './fields';
import { GestureButtons } from './GestureButtons';

export function ArmPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const { controlStore, appStore } = simulator;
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
      <GestureButtons simulator={simulator} />
      <p>These emit synthetic sensor samples. To tap or hold, use the watch itself.</p>
    </section>
  );
}
