import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
}));

it.each([
  ['selection', 'context-click'],
  ['drag_step', 'clock-tick'],
  ['swipe_threshold', 'long-press'],
] as const)('plays %s as the system feedback %s', (event, expectedType) => {
  playHaptic(event);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
});

it.each([
  ['success', 'success'],
  ['failure', 'error'],
] as const)('plays %s as the notification %s', (event, expectedType) => {
  playHaptic(event);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
