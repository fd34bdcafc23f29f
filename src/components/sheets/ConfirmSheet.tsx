import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { AppText } from '../theme/AppText';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmTitle = 'Confirm',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <Button title="Cancel" variant="secondary" flexGrow={1} onPress={onClose} />
          <Button title={confirmTitle} variant="destructive" flexGrow={1} onPress={handleConfirm} />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
    </BottomSheet>
  );
}
