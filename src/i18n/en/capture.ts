export const capture = {
  pointNow: {
    title: 'Point now',
    subtitle: 'Point your watch arm at {{label}}.',
    heading: 'Heading',
    tilt: 'Tilt',
  },
  status: {
    connecting: {
      title: 'Waiting for the watch',
      message: 'Keep it close to your phone.',
    },
    no_watch: {
      title: 'No watch with Tino',
      message: 'Pair a Wear OS watch with this phone and install Tino on it.',
    },
    unreachable: {
      title: 'Watch unreachable',
      message: 'Bring it closer and check Bluetooth. Tino starts as soon as it connects.',
    },
    open_watch: {
      title: 'Open Tino on your watch',
      message: 'You’ll continue from here as soon as the watch app is open.',
    },
    link_lost: {
      title: 'Connection to the watch lost',
      message: 'Bring it close to your phone to continue where you left off.',
    },
    lower_arm: {
      title: 'Lower your arm',
      message: 'Let it hang until the watch vibrates, so Tino learns how you wear it.',
    },
    countdown: {
      title: 'Get ready',
      message: 'Stretch out your arm. The watch is counting down.',
    },
    recording: {
      title: 'Hold still',
      message: 'Keep pointing. The watch vibrates when it has the direction.',
    },
    done: {
      title: 'Got it',
      message: 'You can lower your arm.',
    },
    cancelled: {
      title: 'Canceled on the watch',
      message: 'Start again whenever you’re ready.',
    },
    timed_out: {
      title: 'That took too long',
      message: 'Nothing came from the watch for a minute.',
    },
    no_sensors: {
      title: 'No motion sensors',
      message: 'Tino can’t read this watch’s sensors. Tapping a chosen device still works.',
    },
    no_compass: {
      title: 'This watch has no compass',
      message:
        'It can’t measure directions. Gestures still work on a device that you choose on it.',
    },
  },
  watch: {
    aimHint: 'Point at it',
    lowerArm: 'Lower your arm',
    lowerArmHint: 'Let it hang until it vibrates',
    getReady: 'Get ready',
    pointNow: 'Point now',
    holdStill: 'Hold still',
    practice: 'Practice',
    practiceHint: 'Try any gesture.\nNothing is sent.',
    recognized: 'Recognized',
    missed: 'Didn’t count',
    doneHint: 'Check your phone',
    tryAgainHint: 'Start again on your phone',
    timedOutHint: 'Tap to start over',
    disconnected: 'Phone disconnected',
    disconnectedHint: 'Move closer to it',
    unavailable: 'Sensors unavailable',
    prompts: {
      snap: { title: 'Point and snap', hint: 'Use your watch hand' },
      double_snap: { title: 'Snap twice', hint: 'At your own pace' },
      flick_up: { title: 'Flick up', hint: 'Then point again' },
      flick_down: { title: 'Flick down', hint: 'Then point again' },
      rotate: { title: 'Rotate your wrist', hint: 'Out and back, fast' },
      clap: { title: 'Clap', hint: 'Don’t snap' },
      knock: { title: 'Knock on a table', hint: 'Don’t snap' },
      wave: { title: 'Wave', hint: 'Don’t snap' },
      pick_up: { title: 'Pick something up', hint: 'Don’t snap' },
      type: { title: 'Pretend to type', hint: 'Don’t snap' },
    },
  },
};
