/** Packages that ship untranspiled, by the start of their names. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'uuid',
  'country-to-currency',
];

module.exports = {
  // A cold run transpiles React Native inside the first test that draws.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/support/native-modules.js',
      '<rootDir>/test/phone/support/media.js',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/support/stylesheet.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
