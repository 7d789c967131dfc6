const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const originalZone = process.env.TZ;

const setTimeZone = (zone = originalZone) => {
  if (zone === undefined) {
    delete process.env.TZ;
  } else {
    process.env.TZ = zone;
  }
};

// A worker with nothing left to do skips freeing its heap, which can outlast Jest's half second.
if (process.send) {
  process.once('beforeExit', () => process.exit());
}

// Code inside Jest's sandbox can neither import an ES module nor change the real environment.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const {default: loadSqlite} = await import('@sqlite.org/sqlite-wasm');
    const sqlite3 = await loadSqlite();
    // It would print every refusal that a test provokes.
    sqlite3.config.warn = () => {};
    Object.assign(this.global, {sqlite3, setTimeZone});
  }

  async teardown() {
    setTimeZone();
    await super.teardown();
  }
};
