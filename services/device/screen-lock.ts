import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {ScreenLock} from '../../models/device';

let holders = 0;

// A window flag on Android and the idle timer on iOS. Neither needs a permission.
export const screenLock: ScreenLock = {
  stayAwake() {
    holders++;
    activateKeepAwake();
    return () => --holders === 0 && deactivateKeepAwake();
  },
};
