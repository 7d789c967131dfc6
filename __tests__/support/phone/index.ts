import {disk, resetDisk} from './disk';
import {resetStorage, storage} from './op-sqlite';
import {picker, resetPicker} from './picker';
import {resetSharing, sharing} from './sharing';
import {nativeInput} from './text-input';

beforeEach(() => {
  jest.clearAllMocks();
  [resetDisk, resetStorage, resetPicker, resetSharing, nativeInput.reset].forEach(reset => reset());
});

export {disk, nativeInput, picker, sharing, storage};
