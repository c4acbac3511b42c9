export const settings = {
  sections: { gestures: 'Gestures', data: 'Your data' },
  hub: {
    title: 'Hub',
    connect: 'Connect hub',
    connectCaption: 'Control your own Home Assistant',
    status: {
      ok: 'Connected',
      unauthorized: 'Check token',
      unreachable: 'Unreachable',
      unknown: 'Not tested',
      paused: 'Paused',
    },
  },
  watchLink: { title: 'Watch link', caption: 'Pairing, sync and sensors' },
  confirmState: {
    title: 'Confirm state',
    caption: 'Ask the hub what changed and show it on the watch.',
  },
  instantSnap: {
    title: 'Instant snap',
    caption: 'Don’t wait for a second snap on devices with no double-snap action.',
  },
  language: { title: 'Language', system: 'System', en: 'English', es: 'Español' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  demo: {
    title: 'Demo mode',
    caption: 'Use a simulated hub. Nothing in your home is switched.',
    entities: { title: 'Demo devices', caption: 'Add, rename and see their state' },
    live: { title: 'Try it without a watch', caption: 'Aim and gesture on this screen' },
    enter: {
      title: 'Start the demo?',
      message:
        'Gestures will act on simulated devices instead of your home. Your rooms, directions and actions stay. After the demo, Relink reconnects your devices in one tap.',
      confirm: 'Start demo',
    },
    leave: {
      title: 'Leave the demo?',
      message:
        'Your rooms, devices and actions stay, but each device loses its link to an entity. Use Relink to connect them to your hub.',
      confirm: 'Leave demo',
    },
  },
  backup: { title: 'Backup and restore', caption: 'Your whole setup in one file' },
  disconnectHub: {
    title: 'Disconnect hub',
    caption: 'Deletes the token and keeps your setup',
    question: 'Disconnect the hub?',
    message:
      'The access token is deleted from your phone and your watch. Your rooms and devices stay, but gestures do nothing until you connect again.',
    confirm: 'Disconnect',
  },
  deleteAllData: {
    title: 'Delete all data',
    caption: 'Resets Tino on your phone and watch',
    question: 'Delete all data?',
    message:
      'Your rooms, devices, actions, training, activity and access token are deleted from your phone and your watch. This can’t be undone.',
    confirm: 'Delete everything',
  },
  watchUnreachable: 'Your watch is out of reach. It will be cleared the next time it connects.',
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    nameMeaning: 'Spanish for good aim.',
    disclaimer: 'Tino is an independent app, not affiliated with Home Assistant or Google.',
  },
  privacy: {
    title: 'Privacy',
    tracking: {
      title: 'No ads, no tracking',
      message: 'Tino has no accounts, analytics or server. It calls only the hub you set up.',
    },
    token: {
      title: 'Your token stays yours',
      message:
        'It’s encrypted in the keystore of your phone and watch, and used only with the address you entered it for. Backups never include it.',
    },
    storage: {
      title: 'Kept on your devices',
      message:
        'Rooms, training and your last 200 actions stay on your phone and watch. A backup or a practice recording leaves only when you share it.',
    },
    link: {
      title: 'Between phone and watch',
      message:
        'Tino sends only to a watch that is nearby. Without Bluetooth, Wear OS may still pass a message through Google’s servers, end-to-end encrypted.',
    },
  },
};
