export const devices = {
  newTitle: 'New device',
  namePlaceholder: 'For example, Floor lamp',
  nameHint: 'Your watch shows this name.',
  untitled: 'Device',
  status: {
    needsDirection: 'Needs a direction',
    disabled: 'Disabled',
    overhead: 'Overhead',
    noEntity: 'No entity',
    overlap: 'Overlaps {{name}} by {{overlap}}',
    tiltOverlap: 'Overlaps {{name}} in tilt',
    zone: '{{bearing}} · {{width}} wide',
  },
  zone: {
    enabled: 'Enabled',
    bearing: 'Bearing',
    width: 'Zone width',
    pitchMin: 'Lowest tilt',
    pitchMax: 'Highest tilt',
    disabledHint: 'Disabled: pointing at it does nothing',
  },
  entity: {
    label: 'Entity',
    choose: 'Choose what this device controls',
    missing: '{{entityId}} isn’t on the hub',
    actionsReplaced: 'The kind of entity changed, so saving resets its actions.',
  },
  room: {
    label: 'Room',
    choose: 'Choose a room',
    none: 'No room',
    noneHint: 'No room, so the watch can’t select it',
  },
  overhead: {
    caption: 'Point up to select it, facing any way',
    offerTitle: 'Is {{name}} overhead?',
    offerMessage: 'The compass is unreliable that high up. Tino can select it by tilt alone.',
    accept: 'Use tilt alone',
  },
  hold: {
    title: 'Hold to confirm',
    caption: 'Every action waits for a press and hold on the watch',
    securityCaption: 'Opening, unlocking and disarming always need it. This adds it to the rest.',
  },
  actions: {
    title: 'Actions',
    caption: '{{mappingCount}} of {{triggerCount}} gestures set',
  },
  errors: {
    entity: 'Choose an entity.',
    pitchBand: 'The lowest tilt must be below the highest.',
  },
  delete: {
    label: 'Delete device',
    title: 'Delete {{name}}?',
    message: 'Its directions and actions are deleted too. Nothing changes on your hub.',
  },
};
