module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'react-native-worklets/plugin',
      {
        bundleMode: true,
        importForwarding: { relativePaths: ['src/services/device/workletSolver.ts'] },
      },
    ],
  ],
};
