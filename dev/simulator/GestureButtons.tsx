import { useState, type ReactElement } from 'react';

import { GESTURE_KINDS, type GestureKind } from '../../src/core/model/trigger';
import { common } from '../../src/i18n/en/common';
import type { GestureOptions } from '../../test/synthetic/armMotions';
import type { Simulator } from './createSimulator';

/** Used in turn, because identical gaps would train a timing window of zero width. */
const DOUBLE_SNAP_GAPS_MS = [260, 340];

export function GestureButtons({ simulator }: { simulator: Simulator }): ReactElement {
  const { arm, queuePendingTurn } = simulator;
  const [gapIndex, setGapIndex] = useState(0);

  function performGesture(kind: GestureKind, options?: GestureOptions): void {
    queuePendingTurn();
    arm.performGesture(kind, { gapMs: DOUBLE_SNAP_GAPS_MS[gapIndex], ...options });
    if (kind === 'double_snap') setGapIndex((gapIndex + 1) % DOUBLE_SNAP_GAPS_MS.length);
  }

  return (
    <div className="buttons">
      {GESTURE_KINDS.map((kind) => (
        <button key={kind} onClick={() => performGesture(kind)}>
          {common.triggers[kind]}
        </button>
      ))}
      <button onClick={() => performGesture('rotate', { rotationSign: -1 })}>Rotate back</button>
      <button onClick={() => arm.performNonSnap()}>Other movement</button>
    </div>
  );
}
