import Share from 'react-native-share';
import type {SharedFile} from './share-sheet';

/**
 * React Native's own Share cannot attach a file on Android.
 * One `url`, because `urls` is sent as SEND_MULTIPLE, which some apps do not take.
 */
export const openShareSheet = async (file: SharedFile | undefined, message?: string) => {
  await Share.open({...file, message, failOnCancel: false});
};
