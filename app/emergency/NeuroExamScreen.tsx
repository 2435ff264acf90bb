// The field neurological exam: its introduction, one step at a time, and the summary.
import type { ReactElement } from 'react';

import { ExamIntroduction } from '@/components/neuro-exam/ExamIntroduction';
import { ExamStep } from '@/components/neuro-exam/ExamStep';
import { ExamSummary } from '@/components/neuro-exam/ExamSummary';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useKeepAwakeOnFocus } from '@/src/hooks/useKeepAwakeOnFocus';
import { useNeuroExam } from '@/src/hooks/useNeuroExam';

export function NeuroExamScreen(): ReactElement {
  const exam = useNeuroExam();
  const { discardSheet } = useDiscardGuard(exam.hasUnsavedNotes);
  // Most steps take both hands.
  useKeepAwakeOnFocus();

  if (exam.position) {
    const { stepIndex } = exam.position;
    return <ExamStep key={stepIndex} exam={exam} stepIndex={stepIndex} sheet={discardSheet} />;
  }
  if (exam.results.length > 0) return <ExamSummary exam={exam} sheet={discardSheet} />;
  return <ExamIntroduction exam={exam} sheet={discardSheet} />;
}
