// A sheet with Cancel and Save. Only Cancel discards: a stray tap outside the sheet saves.
import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';

interface EditorSheetProps {
  title: string;
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
}

export function EditorSheet({
  title,
  isDirty,
  onSave,
  onClose,
  children,
}: PropsWithChildren<EditorSheetProps>): ReactElement {
  const finishEditing = isDirty ? onSave : onClose;
  return (
    <Sheet
      title={title}
      onClose={finishEditing}
      footer={
        <ButtonRow>
          <ActionButton label="Cancel" appearance="outline" onPress={onClose} />
          <ActionButton label="Save" onPress={finishEditing} />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
