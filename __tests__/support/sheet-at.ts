import {waitFor} from '@testing-library/react-native';
import {sharing} from './phone';

/** Waits until the export is written and its share sheet has opened. */
export const sheetAt = async index => {
  await waitFor(() => expect(sharing.sheets[index]).toBeDefined());
  return sharing.sheets[index];
};
