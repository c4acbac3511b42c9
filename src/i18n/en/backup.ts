export const backup = {
  title: 'Backup and restore',
  onThisPhone: 'On this phone',
  save: {
    heading: 'Back up your home',
    description:
      'One file holds your rooms, positions, devices, actions and training. Your hub token is never in it.',
    action: 'Save backup',
    failed: 'Couldn’t share the file. Free up space on your phone and try again.',
  },
  restore: {
    heading: 'Restore your home',
    chooseFile: 'Choose a backup file',
    description:
      'Bring back your rooms, devices and training from a file. You’ll see what’s in it before anything changes.',
    chooseAnotherFile: 'Choose another file',
    failedTitle: 'Nothing was restored',
    doneTitle: 'Backup restored',
    doneMessage: 'Your watch gets it with the next sync.',
    goToRooms: 'Go to Rooms',
  },
  preview: {
    title: 'Restore this backup?',
    createdAt: 'Saved {{date}}, {{time}}',
    unassigned: 'Unassigned',
    noDevices: 'No devices',
    replaces: 'Restoring replaces every room, device, action and trained gesture on this phone.',
    fromDemo:
      'This backup was made in demo mode, so you’ll need to relink its devices to your hub.',
    intoDemo: 'Demo mode is on, so these devices are simulated until you leave it and relink them.',
    confirm: 'Restore',
  },
  errors: {
    too_large:
      'This file is larger than {{maxMegabytes}} MB, which is more than a Tino backup can be.',
    unreadable: 'Couldn’t open this file. If it’s in cloud storage, download it first.',
    not_a_backup:
      'This file isn’t a Tino backup. Look for one whose name starts with “tino-backup”.',
    wrong_encoding: 'This backup was saved in another text encoding. Save it again as UTF-8.',
    invalid_json:
      'This backup is cut short or isn’t valid JSON. If you edited it, look for an extra comma or a comment.',
    invalid_field: 'In this backup, “{{field}}” is missing or invalid. Try another copy.',
    newer_version: 'This backup comes from a newer version of Tino. Update the app and try again.',
    too_many_records:
      'This backup has more than {{maxRoomCount}} rooms or {{maxDeviceCount}} devices.',
  },
  records: {
    rooms: 'Room {{number}}',
    positions: 'Position {{number}}',
    devices: 'Device {{number}}',
    mappings: 'Action {{number}}',
    profiles: 'Trained gesture {{number}}',
  },
  recordErrors: {
    invalid_value: '{{record}} in the file has a missing or invalid value. Check “{{field}}”.',
    duplicate: '{{record}} in the file repeats an earlier one. Check “{{field}}”.',
    missing_reference:
      '{{record}} in the file refers to a room or device that isn’t there. Check “{{field}}”.',
    too_many_positions:
      '{{record}} in the file is one more than its room can have. Check “{{field}}”.',
  },
};
