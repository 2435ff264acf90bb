// The position in the neuro exam, its unsaved notes, and the saving of results to the incident.
import { useState } from 'react';

import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { listNeuroResults } from '@/src/incident/incident';
import { NEURO_STEPS } from '@/src/neuroExam/examContent';
import {
  composeNeuroNote,
  formatNeuroResult,
  type NeuroOutcome,
  type StampedNeuroResult,
} from '@/src/neuroExam/neuroResults';

interface ExamPosition {
  stepIndex: number;
  /** True for a step repeated from the summary, to which its result then returns. */
  isSingleStep: boolean;
}

export interface NeuroExam {
  results: StampedNeuroResult[];
  /** Null on the introduction and the summary. */
  position: ExamPosition | null;
  /** The unsaved text of the current step. */
  noteDraft: string;
  hasUnsavedNotes: boolean;
  /** The result that was just saved, which `undoResult` removes. */
  undoableResult: StampedNeuroResult | null;
  changePosition: (position: ExamPosition | null) => void;
  changeNoteDraft: (text: string) => void;
  /** `details` are the selected chips, which precede the typed text in the note. */
  saveResult: (result: NeuroOutcome, details?: string[]) => void;
  undoResult: () => void;
}

export function useNeuroExam(): NeuroExam {
  const incidentStore = useIncidentStore();
  const incident = useOpenIncident();
  const results = incident ? listNeuroResults(incident) : [];
  const [position, setPosition] = useState<ExamPosition | null>(null);
  const [notesByStepIndex, setNotesByStepIndex] = useState<Record<number, string>>({});
  const [lastSave, setLastSave] = useState<{
    eventId: string;
    position: ExamPosition;
    noteDraft: string;
  } | null>(null);
  const noteDraft = (position && notesByStepIndex[position.stepIndex]) ?? '';

  function setNoteDraft({ stepIndex }: ExamPosition, text: string): void {
    setNotesByStepIndex((notes) => ({ ...notes, [stepIndex]: text }));
  }

  return {
    results,
    position,
    noteDraft,
    hasUnsavedNotes: Object.values(notesByStepIndex).some((text) => text.trim() !== ''),
    undoableResult: (lastSave && results.at(-1)) ?? null,
    changePosition(nextPosition) {
      setLastSave(null);
      setPosition(nextPosition);
    },
    changeNoteDraft(text) {
      if (position) setNoteDraft(position, text);
    },
    saveResult(result, details = []) {
      if (!position) return;
      const stepKey = NEURO_STEPS[position.stepIndex].key;
      const event = incidentStore.logEvent({
        kind: 'neuro_step',
        refId: stepKey,
        text: formatNeuroResult({ stepKey, result, note: null }),
        neuroResult: { stepKey, result, note: composeNeuroNote(details, noteDraft) },
      });
      setLastSave(event && { eventId: event.id, position, noteDraft });
      setNoteDraft(position, '');
      const stepIndex = position.stepIndex + 1;
      const isFinished = position.isSingleStep || stepIndex === NEURO_STEPS.length;
      setPosition(isFinished ? null : { ...position, stepIndex });
    },
    undoResult() {
      if (!lastSave) return;
      incidentStore.removeEvent(lastSave.eventId);
      setNoteDraft(lastSave.position, lastSave.noteDraft);
      setPosition(lastSave.position);
      setLastSave(null);
    },
  };
}
