import { getStringAsync } from 'expo-clipboard';

import { createFakeWatchLink } from '../../test/fakes/fakeWatchLink';
import { createPhoneServices } from './createPhoneServices';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const services = createPhoneServices(createFakeWatchLink().phoneEnd);

it('takes the version from the app config', () => {
  expect(services.appVersion).toBe('1.2.3');
});

it('reads the text of the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('aa.bb.cc');

  expect(await services.readClipboard()).toBe('aa.bb.cc');
});

it('treats an unreadable clipboard as empty', async () => {
  jest.mocked(getStringAsync).mockRejectedValue(new Error('ClipboardUnavailableException'));

  expect(await services.readClipboard()).toBe('');
});
