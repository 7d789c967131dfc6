module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves for Metro to trip over.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest cannot run the `import()` that loads SheetJS.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
