module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves for Metro to trip over.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
