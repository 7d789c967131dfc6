import Share from 'react-native-share';
import type {SharedRecap} from './share-sheet';

/** React Native's own Share cannot attach a file on Android. */
export const openShareSheet = async ({csvUri, summaryUri, summaryText}: SharedRecap) => {
  await Share.open({urls: [csvUri, summaryUri], message: summaryText, failOnCancel: false});
};
