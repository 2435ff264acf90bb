// Adds a note to the timeline. The screen holds the draft, so dismissing the sheet keeps it.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useIncidentStore } from '@/src/context/IncidentContext';

interface NoteSheetProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
  onClose: () => void;
}

export function NoteSheet({ draft, onChangeDraft, onClose }: NoteSheetProps): ReactElement {
  const incidentStore = useIncidentStore();
  const text = draft.trim();

  function saveNote(): void {
    incidentStore.logEvent({ kind: 'note', text });
    onChangeDraft('');
    onClose();
  }

  return (
    <Sheet
      title="Add a note"
      onClose={onClose}
      footer={<ActionButton label="Save note" isDisabled={!text} onPress={saveNote} />}
    >
      <TextField
        label="Note"
        isLabelHidden
        placeholder="What changed, or what you did"
        multiline
        autoFocus
        value={draft}
        onChangeText={onChangeDraft}
      />
    </Sheet>
  );
}
