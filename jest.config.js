const SHIPS_UNTRANSPILED = 'p-queue|p-timeout|@gorhom';

// Not Washington's zone, so that any mix-up of the two shows.
process.env.TZ = 'America/Los_Angeles';

function phone(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  const [packages, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['src', 'test/journeys', 'test/phone', 'test/recorded'],
    transformIgnorePatterns: [
      packages.replace('.pnpm', SHIPS_UNTRANSPILED),
      ...ignored,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The entry that Metro takes. Worklets do not survive in the compiled one.
      '^(@gorhom/bottom-sheet|react-native-sortables)$':
        '<rootDir>/node_modules/$1/src',
      '^lucide-react-native/(icons/.*)':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    },
    setupFiles: [
      '<rootDir>/test/support/keep-node-fetch.js',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-modules.js',
    ],
  };
}

module.exports = {
  testTimeout: 240_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    phone('ios'),
    phone('android'),
    { displayName: 'stand-in', roots: ['dev'] },
  ],
};
