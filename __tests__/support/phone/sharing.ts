import {Platform, Share} from 'react-native';
import {CACHE, fileAtUri} from './disk';

/** `sheets` holds what each opened share sheet offered. */
export const sharing = {sheets: [], isBroken: false};

const openSheet = (uris, message) => {
  if (sharing.isBroken) {
    throw new Error('not_available');
  }
  sharing.sheets.push({files: uris.map(fileAtUri), message});
};

export const resetSharing = () => {
  Object.assign(sharing, {sheets: [], isBroken: false});
  // React Native's own Share drops the file on Android.
  jest.spyOn(Share, 'share').mockImplementation(async ({url, message}) => {
    openSheet(Platform.OS === 'ios' ? [url] : [], message);
    return {action: 'dismissedAction'};
  });
};

export const reactNativeShare = {
  __esModule: true,
  default: {
    open: async ({urls, message, filenames, failOnCancel = true}) => {
      if (Platform.OS !== 'android') {
        throw new Error('react-native-share is not linked on iOS');
      }
      // Its provider serves the cache only, and it would append `filenames` to the paths.
      if (filenames || !urls.every(uri => fileAtUri(uri).path.startsWith(CACHE))) {
        throw new Error('Failed to find configured root');
      }
      openSheet(urls, message);
      return failOnCancel
        ? Promise.reject(new Error('User did not share'))
        : {success: false, dismissedAction: true};
    },
  },
};
