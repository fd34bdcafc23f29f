import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** True if the user closed a system dialog, or tapped again while it was opening. */
export function isDismissalError(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}
