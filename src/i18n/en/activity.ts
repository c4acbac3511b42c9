export const activity = {
  title: 'Activity',
  filter: { label: 'Show', all: 'All', problems: 'Problems' },
  empty: {
    title: 'No activity yet',
    message: 'Point at a device and snap. Every action shows up here with its result.',
    action: 'Go to Rooms',
  },
  noProblems: {
    title: 'No problems',
    message: 'All of your recent actions went through.',
  },
  retention: 'Tino keeps your last {{entryCount}} actions on this phone.',
  clear: {
    label: 'Clear activity',
    title: 'Clear activity?',
    message: 'This deletes the list of past actions. Your rooms and devices stay as they are.',
    confirm: 'Clear',
  },
};
