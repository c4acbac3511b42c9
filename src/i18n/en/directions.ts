export const directions = {
  start: 'Set directions',
  startForRoom: 'Set directions for {{name}}',
  pointNow: 'Point now',
  compass: {
    label: 'Compass of the room’s zones',
    north: 'N',
    east: 'E',
    south: 'S',
    west: 'W',
    reference: 'Reference',
  },
  fit: {
    label: 'Fit zones',
    done: 'Zones fitted',
  },
  step: {
    title: 'Point at {{name}}',
    skip: 'Skip',
    redo: 'Redo',
    redoPrevious: 'Redo previous',
    redoDevice: 'Redo {{name}}',
  },
  review: {
    stepLabel: 'Review',
    title_zero: 'No directions set',
    title_one: '{{count, number}} direction set',
    title_other: '{{count, number}} directions set',
    description: '“Fit zones” makes each zone as wide as it can be, so it’s easier to hit.',
    skippedDescription: 'You skipped every device. Redo one, or type its bearing in its editor.',
  },
  empty: {
    title: 'Nothing to point at',
    message: 'Add a device to this room, or enable one, then come back.',
  },
};
