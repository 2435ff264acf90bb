// Confirms a deletion, runs it and leaves the screen. A failure is shown in the sheet.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SqlOperation } from '@/src/storage/runTransaction';

import { useDiveWrite } from './useDiveWrite';

interface DeleteDivesSheetProps {
  title: string;
  message: string;
  deleteRows: SqlOperation<void>;
  onCancel: () => void;
  onDeleted?: () => void;
}

export function DeleteDivesSheet({
  title,
  message,
  deleteRows,
  onCancel,
  onDeleted,
}: DeleteDivesSheetProps): ReactElement {
  const navigation = useNavigation();
  const { runWrite, failureMessage } = useDiveWrite();

  function leaveScreen(): void {
    onDeleted?.();
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={failureMessage ? 'Not deleted' : title}
      message={failureMessage ?? message}
      confirmLabel="Delete"
      onCancel={onCancel}
      onConfirm={() => runWrite(deleteRows, leaveScreen)}
    />
  );
}
