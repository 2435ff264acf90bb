// Asks before an action that cannot be undone.
import type { ReactElement } from 'react';

import type { Tone } from '@/src/ui/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  cancelLabel?: string;
  tone?: Tone;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = 'Cancel',
  tone = 'emergency',
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <ActionButton label={cancelLabel} appearance="outline" onPress={onCancel} />
          <ActionButton label={confirmLabel} tone={tone} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
