// The last step of an import: what came in, what did not and why, and Undo.
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import type { DownloadOutcome } from '@/src/diveImport/downloadDives';
import type { ImportedDive, ImportReport } from '@/src/diveImport/importReport';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import { formatCount } from '@/src/text/formatCount';

import { DoneButton } from './DoneButton';
import type { ImportHeading } from './importHeading';
import { ReportDetails } from './ReportDetails';
import { ReportSummary } from './ReportSummary';

interface ImportResultProps {
  heading: ImportHeading;
  report: ImportReport;
  failure: DownloadOutcome['failure'];
  missingCount: number;
  retryLabel: string;
  onRetry: () => unknown;
  onUndo: (dives: ImportedDive[]) => Promise<void>;
}

export function ImportResult({
  heading,
  report,
  failure,
  missingCount,
  retryLabel,
  onRetry,
  onUndo,
}: ImportResultProps): ReactElement {
  const [undoResult, setUndoResult] = useState<'succeeded' | 'failed' | null>(null);
  // Undo appears where Stop or Import was just pressed.
  const isSettled = useIsSettled();
  const { importedDives } = report;
  if (undoResult === 'succeeded') {
    return <UndoneImport heading={heading} diveCount={importedDives.length} />;
  }

  const undoImport = (): Promise<void> =>
    onUndo(importedDives).then(
      () => setUndoResult('succeeded'),
      () => setUndoResult('failed'),
    );
  const footer = (
    <>
      {failure && <ActionButton label={retryLabel} icon="refresh" onPress={onRetry} />}
      <ButtonRow>
        {importedDives.length > 0 && (
          <ActionButton
            label="Undo"
            accessibilityLabel="Undo import"
            icon="arrow-undo"
            appearance="outline"
            isDisabled={!isSettled}
            onPress={undoImport}
          />
        )}
        <DoneButton appearance={failure ? 'outline' : 'solid'} />
      </ButtonRow>
    </>
  );
  return (
    <ScreenLayout {...heading} scrollKey={String(undoResult)} footer={footer}>
      {undoResult === 'failed' && (
        <Notice
          isAnnounced
          tone="emergency"
          title="Could not undo"
          message="The dives are still saved. Free some space on the phone and try again."
        />
      )}
      <ReportSummary report={report} failure={failure} missingCount={missingCount} />
      <ReportDetails report={report} />
    </ScreenLayout>
  );
}

function UndoneImport({
  heading,
  diveCount,
}: {
  heading: ImportHeading;
  diveCount: number;
}): ReactElement {
  const message = `${formatCount(diveCount, 'dive')} removed. Dives saved before this import are unchanged.`;
  useAnnouncement(`Import undone. ${message}`);
  return (
    <ScreenLayout {...heading} footer={<DoneButton />}>
      <StateMessage icon="arrow-undo-outline" title="Import undone" message={message} />
    </ScreenLayout>
  );
}
