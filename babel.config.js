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
};
