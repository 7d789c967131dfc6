import {Platform, Share} from 'react-native';
import {CACHE, fileAtUri} from './disk';

/**
 * `sheets` holds what the chosen app got from each share sheet. It is a choosy app, as WhatsApp is.
 * `neverAnswers`: the clerk chose an app and backed out of it, and the promise never settles.
 */
export const sharing = {sheets: [], isBroken: false, neverAnswers: false};

const openSheet = async (uris, message) => {
  if (sharing.isBroken) {
    throw new Error('not_available');
  }
  sharing.sheets.push({files: uris.map(fileAtUri), message});
  if (sharing.neverAnswers) {
    await new Promise(() => {});
  }
};

export const resetSharing = () => {
  Object.assign(sharing, {sheets: [], isBroken: false, neverAnswers: false});
  // React Native's own Share drops the file on Android. On iOS the app drops it, given a message.
  jest.spyOn(Share, 'share').mockImplementation(async ({url, message}) => {
    await openSheet(Platform.OS === 'ios' && url && !message ? [url] : [], message);
    return {action: 'dismissedAction'};
  });
};

export const reactNativeShare = {
  __esModule: true,
  default: {
    open: async ({url, urls, message, failOnCancel = true}) => {
      if (Platform.OS !== 'android') {
        throw new Error('react-native-share is not linked on iOS');
      }
      // Its provider serves the cache only.
      if (url && !fileAtUri(url).path.startsWith(CACHE)) {
        throw new Error('Failed to find configured root');
      }
      // `urls` wins and goes as SEND_MULTIPLE, which the app does not take.
      await openSheet(url && !urls ? [url] : [], message);
      return failOnCancel
        ? Promise.reject(new Error('User did not share'))
        : {success: false, dismissedAction: true};
    },
  },
};
