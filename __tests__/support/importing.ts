import {expectFigures, settle} from './app';
import {storage} from './phone';

export const expectPlan = (added, volume, skipped, invalid) =>
  expectFigures({
    'plan-added': added,
    'plan-volume': volume,
    'plan-skipped': skipped,
    'plan-invalid': invalid,
  });

/** The next statement that matches waits, until the function returned is called. */
export const holdNext = pattern => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  storage.sqlite.intercept = sql => {
    if (pattern.test(sql)) {
      storage.sqlite.intercept = null;
      return released;
    }
  };
  return async () => {
    release();
    await settle();
  };
};
