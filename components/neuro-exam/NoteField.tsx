// The optional note that is saved with the current step's result.
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';

export function NoteField({ exam }: { exam: NeuroExam }): ReactElement {
  return (
    <TextField
      label="Note"
      labelNote="Optional"
      placeholder="What you saw"
      returnKeyType="done"
      value={exam.noteDraft}
      onChangeText={exam.changeNoteDraft}
    />
  );
}
