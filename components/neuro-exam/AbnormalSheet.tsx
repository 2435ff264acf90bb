// Asks where an abnormal sign is before saving it.
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Sheet } from '@/components/ui/Sheet';
import { TileGrid } from '@/components/ui/TileGrid';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { NEURO_GUIDANCE, type NeuroStep } from '@/src/neuroExam/examContent';

import { StatementPanel } from './CitedStatements';
import { NoteField } from './NoteField';
import { OUTCOME_APPEARANCES } from './OutcomeBadge';

interface AbnormalSheetProps {
  exam: NeuroExam;
  step: NeuroStep;
  onClose: () => void;
}

export function AbnormalSheet({ exam, step, onClose }: AbnormalSheetProps): ReactElement {
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const selectedBodyParts = step.bodyParts.filter((bodyPart) => selection[bodyPart]);

  return (
    <Sheet
      title={`${step.title}: abnormal`}
      onClose={onClose}
      footer={
        <ActionButton
          label="Save as abnormal"
          {...OUTCOME_APPEARANCES.abnormal}
          onPress={() => exam.saveResult('abnormal', selectedBodyParts)}
        />
      }
    >
      {step.bodyParts.length > 0 && (
        <>
          <AppText variant="label">Tap all that apply</AppText>
          <TileGrid columnCount={2}>
            {step.bodyParts.map((bodyPart) => (
              <ChoiceChip
                key={bodyPart}
                label={bodyPart}
                isSelected={selectedBodyParts.includes(bodyPart)}
                onPress={() => setSelection({ ...selection, [bodyPart]: !selection[bodyPart] })}
              />
            ))}
          </TileGrid>
        </>
      )}
      <NoteField exam={exam} />
      <StatementPanel
        title="Call now, if nobody has"
        tone="emergency"
        statements={[NEURO_GUIDANCE.newSign, NEURO_GUIDANCE.existingConditions]}
      />
    </Sheet>
  );
}
