import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** The system picker rejects when the clerk cancels, which is no error. */
export const unlessCancelled = <Result>(picking: Promise<Result>) =>
  picking.catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  });
