module.exports = {
  dependencies: {
    // Only Android needs it. On iOS, React Native's own Share attaches a file.
    'react-native-share': {platforms: {ios: null}},
  },
};
