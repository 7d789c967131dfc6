import {Share} from 'react-native';

export type SharedFile = {url: string; type: string};

/**
 * iOS. Android has its own file, which keeps react-native-share out of the iOS bundle.
 * A file goes by itself: given a message too, WhatsApp takes the message alone.
 */
export const openShareSheet = async (file: SharedFile | undefined, message = '') => {
  await Share.share(file ? {url: file.url} : {message});
};
