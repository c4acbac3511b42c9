jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `tino://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));

// require.context exists only in Metro.
jest.mock('../../src/phone/routeContext', () => {
  const { requireContext } = jest.requireActual('expo-router/internal/testing');
  return { routeContext: requireContext(`${__dirname}/../../src/app`) };
});

// Metro bundles this entry. The CommonJS build's worklets capture every react-native export.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// An icon whose font is not loaded sets state outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
