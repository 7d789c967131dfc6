import {Share} from 'react-native';

export type SharedRecap = {csvUri: string; summaryUri: string; summaryText: string};

/** iOS. Android has its own file, which keeps react-native-share out of the iOS bundle. */
export const openShareSheet = async ({csvUri, summaryText}: SharedRecap) => {
  await Share.share({url: csvUri, message: summaryText});
};
