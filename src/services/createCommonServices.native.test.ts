import { createFakeWatchLink } from '../../test/fakes/fakeWatchLink';
import { createCommonServices } from './createCommonServices';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'es-MX', languageCode: 'es' },
    { languageTag: 'en-US', languageCode: 'en' },
  ],
}));

const services = createCommonServices(createFakeWatchLink().phoneEnd);

it('creates IDs with the native UUID generator', () => {
  expect(services.createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

it('returns the language tags of the system locales in order of preference', () => {
  expect(services.getSystemLocales()).toEqual(['es-MX', 'en-US']);
});
