import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A rejection handler that maps a cancelled picker to undefined. */
export function ignoreCancellation(error: unknown): undefined {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return undefined;
  }
  throw error;
}
