import { createMMKV } from 'react-native-mmkv';

import { createMmkvStorage } from './mmkvStorage';

// Under Jest, the library's own createMMKV returns an in-memory instance.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

it('reads a value that was written', () => {
  const storage = createMmkvStorage();

  storage.setString('home', '{"name":"Salón 💡"}');

  expect(storage.getString('home')).toBe('{"name":"Salón 💡"}');
});

it('returns undefined for an absent key', () => {
  expect(createMmkvStorage().getString('home')).toBeUndefined();
});

it('lists only the keys that have not been removed', () => {
  const storage = createMmkvStorage();
  storage.setString('home', '{}');
  storage.setString('settings', '{}');

  storage.removeKey('home');

  expect(storage.listKeys()).toEqual(['settings']);
});

it('asks MMKV to recover a damaged file instead of discarding it', () => {
  createMmkvStorage();

  expect(createMMKV).toHaveBeenLastCalledWith({ id: 'tino', recoveryStrategy: 'recover-on-error' });
});
