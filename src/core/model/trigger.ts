export const MOVEMENT_KINDS = ['flick_up', 'flick_down', 'rotate'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const GESTURE_KINDS = ['snap', 'double_snap', ...MOVEMENT_KINDS] as const;
export type GestureKind = (typeof GESTURE_KINDS)[number];

export const TRIGGERS = ['tap', ...GESTURE_KINDS] as const;
export type Trigger = (typeof TRIGGERS)[number];

/** The direction of a rotation's first stroke: 1 is clockwise as the wearer sees it. */
export type RotationSign = 1 | -1;
