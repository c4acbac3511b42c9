export const shell = {
  tabs: {
    index: 'Rooms',
    training: 'Training',
    activity: 'Activity',
    settings: 'Settings',
  },
  unsavedChanges: {
    title: 'Discard changes?',
    message: 'Your changes haven’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  notFound: {
    goToRooms: 'Go to Rooms',
    route: {
      title: 'Nothing in this direction',
      message: 'That link doesn’t lead to a screen in Tino.',
    },
    room: {
      title: 'This room was deleted',
      message: 'Any devices it had are now under Unassigned.',
    },
    device: {
      title: 'This device was deleted',
      message: 'You can import it from your hub again.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Tino couldn’t show this screen. Everything you saved is still there.',
    details: 'Details',
  },
  storage: {
    corrupt: {
      title: 'Some saved data can’t be read',
      message:
        'Tino has left it untouched. You can carry on without it, then restore a backup if you have one.',
    },
    newer: {
      title: 'Update Tino to continue',
      message:
        'Your data was saved by a newer version. It’s untouched, and will open after the update.',
    },
    archive: {
      label: 'Continue without it',
      title: 'Continue without this data?',
      message:
        'Tino keeps a copy of what it can’t read and starts that part afresh. If your watch has your rooms, Tino gets them back from it.',
    },
  },
  writeFailure: {
    title: 'That didn’t finish',
    message: 'Tino couldn’t write to your phone’s storage. Free up some space and try again.',
  },
  pendingWipe: {
    title: 'Your watch isn’t cleared yet',
    message: 'It will be cleared the next time it connects to this phone.',
  },
};
