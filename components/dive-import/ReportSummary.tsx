// The headline of an import's result, with the reason for any missing dives. It is announced.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { summarizeReport } from '@/src/diveImport/describeReport';
import type { DownloadOutcome } from '@/src/diveImport/downloadDives';
import type { ImportReport } from '@/src/diveImport/importReport';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { StatusCard } from './StatusCard';

type Failure = NonNullable<DownloadOutcome['failure']>;

const LOST_CONNECTION = {
  status: 'The connection dropped',
  advice: 'Keep the computer next to the phone and fetch the rest.',
};
const FAILURE_TEXTS: Partial<Record<Failure, typeof LOST_CONNECTION>> = {
  storage_full: {
    status: 'The phone’s storage is full',
    advice: 'Free some space on the phone, then try again.',
  },
  save_failed: {
    status: 'Saving failed',
    advice: 'Try again. If it fails again, restart Topside.',
  },
  timeout: { status: 'The computer stopped answering', advice: LOST_CONNECTION.advice },
  refused: {
    status: 'The computer refused some dives',
    advice: 'It can list old dives that it no longer holds.',
  },
  cancelled: { status: 'Import stopped', advice: 'You can fetch the rest now or later.' },
};

interface ReportSummaryProps {
  report: ImportReport;
  failure: Failure | null;
  missingCount: number;
}

export function ReportSummary({ report, failure, missingCount }: ReportSummaryProps): ReactElement {
  const failureText = failure && (FAILURE_TEXTS[failure] ?? LOST_CONNECTION);
  const summary = failure
    ? `${summarizeReport(report)}, ${missingCount} missing`
    : summarizeReport(report);
  const hasImportedDives = report.importedDives.length > 0;
  useAnnouncement(failureText ? `${failureText.status}. ${summary}` : summary);

  const rejectionStatus = report.rejectedFiles.length > 0 ? 'Not every file was read' : null;
  const warningStatus = failureText?.status ?? rejectionStatus;
  const successStatus = hasImportedDives ? 'Import finished' : 'Nothing new';
  return (
    <StatusCard
      status={warningStatus ?? successStatus}
      tone={warningStatus ? 'warning' : 'success'}
    >
      <AppText variant="bodyLarge">{keepCountsWithNouns(summary)}</AppText>
      {failureText && (
        <AppText variant="caption" color="secondaryText">
          {hasImportedDives && 'The imported dives are saved. '}
          {failureText.advice}
        </AppText>
      )}
    </StatusCard>
  );
}

function keepCountsWithNouns(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
