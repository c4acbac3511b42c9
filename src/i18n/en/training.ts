export const training = {
  title: 'Training',
  subtitle: '{{trainedCount}} of {{gestureCount}} gestures trained',
  intro: 'Gestures work untrained. Training fits them to you.',
  trainedOn: 'Trained {{date}}',
  unreliable: 'May be unreliable\n{{date}}',
  units: {
    acceleration: '{{value}} m/s²',
    window: '{{min}}–{{max}} ms',
    angularVelocity: '{{value}}°/s',
  },
  instruction: {
    stepLabel: 'How to',
    start: 'Start recording',
    poseTip: 'Point straight ahead and hold still for a moment before each one.',
    countTip: 'Do it {{sampleCount}} times, about a second apart.',
    snapCountTip:
      'Snap 10 times, about once a second. Then the watch asks for 10 other movements to ignore.',
    snap: {
      title: 'Snap your fingers',
      description: 'Use your watch hand. The watch feels the jolt, not the sound.',
    },
    double_snap: {
      title: 'Snap twice',
      description: 'Two quick snaps at your own pace. Tino works out the timing for you.',
    },
    flick_up: {
      title: 'Flick up',
      description: 'Tip your forearm up sharply, then bring it back to where you were pointing.',
    },
    flick_down: {
      title: 'Flick down',
      description: 'Tip your forearm down sharply, then bring it back to where you were pointing.',
    },
    rotate: {
      title: 'Rotate your wrist',
      description: 'Twist it out and straight back, fast, as if trying a doorknob.',
    },
  },
  reset: {
    button: 'Forget this training',
    title: 'Forget this training?',
    message: 'This gesture goes back to the defaults until you train it again.',
    confirm: 'Forget',
  },
  recording: {
    stepLabel: 'Recording',
    progress: 'Recorded',
    progressValue: '{{recordedCount}} of {{sampleCount}} recorded',
    lowRateTitle: 'Snaps may be missed',
    lowRateMessage:
      'This watch reports movement {{rate}} times a second, which is slow for something as short as a snap.',
  },
  result: {
    stepLabel: 'Result',
    quality: 'Quality',
    threshold: 'Counts above',
    window: 'Timing window',
    recordAgain: 'Record again',
    snaps: 'Snaps',
    otherMovements: 'Other movements',
    gaps: 'Time between snaps',
    speeds: 'Speed of each movement',
    reliableTitles: {
      peaks: 'Your snap stands out clearly',
      gaps: 'Tino has your rhythm',
      speeds: 'Your movement is consistent',
    },
    unreliableTitle: 'This could be better',
    summary: 'Tino recognizes {{recognizedCount}} of your {{attemptCount}} attempts.',
    warningTitle: 'Detection may be unreliable',
    warnings: {
      peaks: 'Your snaps and your other movements look alike. Snap harder, with your arm still.',
      gaps: 'The timing leaves little room for a faster or slower pair. Record again at your natural pace.',
      speeds: 'The movements differed from each other. Make each one equally quick and short.',
    },
  },
  retry: {
    title: 'Not enough to go on',
    noticeTitle: 'Nothing was changed',
    double_snap: 'Tino needs at least {{minCount}} pairs with both snaps less than 0.8 s apart.',
    other: 'Tino needs at least {{minCount}} clear gestures. Hold still before each one.',
  },
};
