export const practice = {
  title: 'Practice',
  subtitle: 'Nothing is sent to your hub',
  tileCaption: 'Check your gestures',
  attempts: 'Attempts',
  score: '{{countedCount}} of {{attemptCount}} counted',
  empty: {
    title: 'Point and try a gesture',
    message: 'Tino shows whether each attempt counted, and if not, why.',
  },
  verdicts: {
    counted: 'Counted for {{deviceName}}',
    recognized: 'Recognized',
    too_brief: 'Point at {{deviceName}} a moment longer',
    no_devices: 'No device here has a direction',
  },
  sides: {
    left: '{{angle}} left of {{deviceName}}',
    right: '{{angle}} right of {{deviceName}}',
    above: '{{angle}} above {{deviceName}}',
    below: '{{angle}} below {{deviceName}}',
  },
  rejections: {
    too_soft: 'Too soft',
    too_slow: 'Too slow',
    arm_moving: 'Arm still moving',
    wrong_shape: 'Looked like another movement',
    wrist_turned: 'Wrist turned too far',
    no_return: 'Turn back right away',
    outside_window: 'Second snap too early or too late',
  },
  share: {
    button: 'Share recording',
    unreachable: 'The recording is on the watch. Bring it close, open Tino on it and try again.',
    share_failed: 'The recording couldn’t be shared. Check that the phone has free space.',
  },
};
