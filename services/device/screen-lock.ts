import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {ScreenLock} from '../../models/screen-lock';

// A window flag on Android and the idle timer on iOS. Neither needs a permission.
export const screenLock: ScreenLock = {
  stayAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
