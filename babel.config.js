module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'react-native-worklets/plugin',
      {
        // Bundle Mode loads the app's bytecode into each worklet runtime. Worklets in the listed
        // file import their dependencies there, so the solver needs no 'worklet' directives.
        bundleMode: true,
        importForwarding: { relativePaths: ['src/services/device/workletSolver.ts'] },
      },
    ],
  ],
  // Syntax in dependencies that neither React Native's preset nor Hermes supports.
  overrides: [
    { test: './node_modules/zod', plugins: ['@babel/plugin-transform-export-namespace-from'] },
    {
      test: './node_modules/filename-reserved-regex',
      plugins: ['@babel/plugin-transform-unicode-sets-regex'],
    },
  ],
};
