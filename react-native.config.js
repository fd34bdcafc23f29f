module.exports = {
  // `npx react-native-asset` links these files into the Android and iOS projects.
  assets: ['./assets/fonts'],
};
