const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@shopify',
  '@sindresorhus',
  'd3-',
  'filename-reserved-regex',
  'filenamify',
  'internmap',
  'is-any-array',
  'lucide',
  'ml-',
  'mobx',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const commonConfig = {
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  // A lookup on the sandbox's global object is slow enough to dominate the solver's inner loops.
  sandboxInjectedGlobals: ['Math', 'Float64Array'],
};

module.exports = {
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/device/'],
    },
    {
      ...commonConfig,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        './test/setup.js',
      ],
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    },
  ],
};
