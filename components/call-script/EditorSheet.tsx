// A sheet with Cancel and Save. Only Cancel discards: a stray tap outside the sheet saves.
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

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
  const navigation = useNavigation();
  // A swipe back on iOS would leave the screen and lose what is being typed.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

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
