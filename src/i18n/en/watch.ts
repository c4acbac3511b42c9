export const watch = {
  notNow: 'Not now',
  notSetUp: { title: 'Not set up yet', hint: 'Open Tino on your phone to begin' },
  noRooms: { title: 'No rooms yet', hint: 'Add one in Tino on your phone' },
  idle: { title: 'Paused', hint: 'Tap to resume' },
  crash: { title: 'Something went wrong', hint: 'Your setup is safe' },
  notices: {
    update_phone: { title: 'Update Tino on your phone', hint: 'The versions differ' },
    update_watch: { title: 'Update Tino on this watch', hint: 'The versions differ' },
    unreadable_data: { title: 'Couldn’t read saved data', hint: 'Your phone will resend it' },
  },
  rooms: {
    title: 'Rooms',
    deviceCount_one: '{{name}}, {{count}} device',
    deviceCount_other: '{{name}}, {{count}} devices',
    defaultPosition: 'Main',
    switchWrist: 'Switch wrist',
  },
  realign: {
    title: 'Re-align',
    landmark: 'Your landmark',
    done: 'Aligned',
    offset: 'Corrected by {{offset}}',
  },
  permission: {
    none: {
      title: 'Sensors unavailable',
      message: 'Pointing and gestures are off. Only a tap on the device you choose works.',
    },
    no_compass: {
      title: 'No compass',
      message: 'Pointing is off. Taps and gestures work on the device you choose.',
    },
  },
};
