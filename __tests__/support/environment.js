const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// sqlite-wasm is an ES module, which code inside Jest's sandbox cannot import.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const {default: loadSqlite} = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await loadSqlite();
  }
};
