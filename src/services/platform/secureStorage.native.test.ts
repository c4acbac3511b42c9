import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store');

it('writes a secret without requiring user authentication', async () => {
  await secureStorage.setSecret('hub-token', 'aa.bb.cc');

  expect(setItemAsync).toHaveBeenCalledWith('hub-token', 'aa.bb.cc');
});

it.each([
  ['the stored secret', 'aa.bb.cc'],
  ['null for an invalidated key', null],
])('reads %s', async (_description, storedValue) => {
  jest.mocked(getItemAsync).mockResolvedValue(storedValue);

  expect(await secureStorage.getSecret('hub-token')).toBe(storedValue);
});

it('rejects when the keystore fails, so that a failure is not taken for an absent secret', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('DecryptException'));

  await expect(secureStorage.getSecret('hub-token')).rejects.toThrow('DecryptException');
});

it('deletes a secret', async () => {
  await secureStorage.deleteSecret('hub-token');

  expect(deleteItemAsync).toHaveBeenCalledWith('hub-token');
});
