import type {ScreenLock} from '../../models/device';

export const screenLock: ScreenLock = {
  stayAwake() {
    // A browser may refuse, to save its battery. The screen then sleeps as usual.
    const lock = navigator.wakeLock?.request().catch(() => {});
    return () => lock?.then(held => held?.release());
  },
};
