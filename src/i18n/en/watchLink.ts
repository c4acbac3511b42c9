export const watchLink = {
  title: 'Watch link',
  noWatch: 'No watch',
  syncNow: 'Sync now',
  syncedAt: 'Synced {{time}}',
  status: {
    no_watch: {
      label: 'Not paired',
      message: 'You need a Wear OS watch to point and snap. You can set up your rooms without one.',
    },
    app_missing: {
      label: 'Tino isn’t on the watch',
      message: 'Your watch is paired. Install Tino on it to finish.',
    },
    out_of_reach: {
      label: 'Out of reach',
      message:
        'Bring the watch closer and check Bluetooth. Your changes sync as soon as it’s back.',
    },
    update_phone: {
      label: 'Update Tino on this phone',
      message: 'Your watch has a newer version of Tino. They can’t sync until both match.',
    },
    update_watch: {
      label: 'Update Tino on the watch',
      message: 'Your watch has an older version of Tino. They can’t sync until both match.',
    },
    needs_hub: {
      label: 'Connect your hub to sync',
      message:
        'Tino got your rooms and training back from the watch. Changes reach it again once your hub is connected.',
    },
    never_synced: {
      label: 'Never synced',
      message: 'Open Tino on the watch once, and it will pick up your rooms.',
    },
    syncing: {
      label: 'Syncing…',
      message: 'Sending your changes to the watch.',
    },
    synced: {
      label: 'Up to date',
      message: 'Each change syncs when you save it.',
    },
    failed: {
      label: 'Sync failed',
      message: 'The watch didn’t confirm your changes. Open Tino on it and sync again.',
    },
  },
  install: {
    title: 'Set up your watch',
    pair: { title: 'Pair it with this phone', caption: 'Use the app from your watch’s maker.' },
    install: {
      title: 'Install Tino on the watch',
      caption: 'Use the same version as on this phone.',
    },
    open: { title: 'Open Tino on the watch', caption: 'Your rooms arrive by themselves.' },
  },
  contentsTitle: 'On the watch',
  details: {
    lastSync: 'Last sync',
    route: 'Route to the hub',
    sensors: 'Sensors',
    sampleRate: 'Sensor rate',
    hertz: '{{rate}} Hz',
  },
  routes: {
    direct: 'Direct',
    relay: 'Via phone',
    demo: 'Demo hub',
    offline: 'Not connected',
  },
  sensors: {
    unknown: 'Not checked yet',
    all: 'Motion and compass',
    no_compass: 'No compass',
    none: 'Unavailable',
  },
  lowSampleRate: 'This watch’s sensors are slow, so Tino may miss some snaps.',
  unreadableData:
    'The watch couldn’t read some of its saved data and set it aside. Your rooms are safe on this phone.',
};
