import type { Trigger } from '../core/model/trigger';

export const TRIGGER_ICON_VIEWBOX_SIZE = 24;
export const TRIGGER_ICON_STROKE_WIDTH = 1.7;

/** SVG path data, shared by SVG and Skia. Stroke it with round caps and joins, and no fill. */
export const TRIGGER_ICON_PATHS: Record<Trigger, string> = {
  tap: 'M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0M9.6 12a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0M11.2 12a.8 .8 0 1 0 1.6 0a.8 .8 0 1 0-1.6 0',
  snap: 'M12 2.6L13.8 8.6L19.7 6.3L16.1 11.5L21.6 14.6L15.3 15L16.3 21.2L12 16.6L7.7 21.2L8.7 15L2.4 14.6L7.9 11.5L4.3 6.3L10.2 8.6Z',
  double_snap:
    'M8 2.5L9.6 6.9L14 8.5L9.6 10.1L8 14.5L6.4 10.1L2 8.5L6.4 6.9ZM16.5 11L18 15L22 16.5L18 18L16.5 22L15 18L11 16.5L15 15Z',
  flick_up: 'M5 20C12 19 16 13 16 4M11.5 8.5L16 4L20.5 8.5',
  flick_down: 'M5 4C12 5 16 11 16 20M11.5 15.5L16 20L20.5 15.5',
  rotate: 'M19.8 13.8A8 8 0 1 1 19.4 9M20 4V9H15',
};
