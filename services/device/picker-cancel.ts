import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

const NOT_ERRORS: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** The system picker rejects when the clerk cancels, or taps twice, which is no error. */
export const unlessCancelled = <Result>(picking: Promise<Result>) =>
  picking.catch((error: unknown) => {
    if (isErrorWithCode(error) && NOT_ERRORS.includes(error.code)) {
      return null;
    }
    throw error;
  });
