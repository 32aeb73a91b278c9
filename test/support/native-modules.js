// Stand-ins for the libraries that need a phone. `handset` holds their state.
require('fast-check').configureGlobal({ seed: 20270107 });

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./handset').asyncStorage,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { version: '1.0.0', extra: require('./handset').handset },
  },
}));
jest.mock('expo-location', () => require('./handset').location);
jest.mock('expo-network', () => require('./handset').network);
jest.mock('react-native-maps', () => require('./native-map'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { uses24hourClock: require('./handset').handset.uses24hourClock },
  ],
}));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
// expo-router's testing library forces this mock, which breaks the sheet.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);
