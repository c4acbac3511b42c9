export const shell = {
  tabs: {
    index: 'Rooms',
    training: 'Training',
    activity: 'Activity',
    settings: 'Settings',
  },
  unsavedChanges: {
    title: 'Discard changes?',
    message: 'What you changed here hasn’t been saved.',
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
  },
};
