import { useState } from 'react';

import type { Home } from '../../core/model/home';
import type { Position } from '../../core/model/room';

export interface PositionSelection {
  /** The room's positions other than the default. */
  positions: Position[];
  /** Null is the default position. */
  positionId: string | null;
  selectPosition: (positionId: string | null) => void;
}

/** Falls back to the default position when the selected one is deleted or in another room. */
export function useSelectedPosition(
  home: Home,
  roomId: string | null,
  initialPositionId: string | null = null,
): PositionSelection {
  const [selectedId, selectPosition] = useState(initialPositionId);
  const positions = home.positions.filter((position) => position.roomId === roomId);
  const positionId = positions.some(({ id }) => id === selectedId) ? selectedId : null;
  return { positions, positionId, selectPosition };
}
