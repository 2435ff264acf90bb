// The lists under an import's summary: unreadable files, imported dives, and skipped dives.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SectionLabel } from '@/components/ui/SectionLabel';
import {
  getRejectionTitle,
  groupSkippedDives,
  type SkipGroup,
} from '@/src/diveImport/describeReport';
import { sortNewestFirst } from '@/src/diveImport/diveChoices';
import type { ImportedDive, ImportReport } from '@/src/diveImport/importReport';

import { describeDiveStart } from './describeDive';
import { DetailRow } from './DetailRow';
import { DiveOutlineRow } from './DiveOutlineRow';
import { ExpandableList } from './ExpandableList';
import { RejectedFileList } from './RejectedFileList';

export function ReportDetails({ report }: { report: ImportReport }): ReactElement {
  const { importedDives, rejectedFiles } = report;
  const skipGroups = groupSkippedDives(report);
  return (
    <>
      {rejectedFiles.length > 0 && (
        <>
          <SectionLabel>{getRejectionTitle(rejectedFiles)}</SectionLabel>
          <RejectedFileList files={rejectedFiles} />
        </>
      )}
      {importedDives.length > 0 && (
        <>
          <SectionLabel>Imported</SectionLabel>
          <ImportedDiveList dives={importedDives} />
        </>
      )}
      {skipGroups.length > 0 && <SectionLabel>Skipped</SectionLabel>}
      {skipGroups.map((group) => (
        <SkipGroupCard key={group.label} {...group} />
      ))}
    </>
  );
}

function SkipGroupCard({ label, explanation, dives }: SkipGroup): ReactElement {
  return (
    <CardContainer>
      <DetailRow icon="remove-circle-outline" tone="neutral" title={label} detail={explanation}>
        <ExpandableList
          items={dives}
          itemsName={`of the ${label}`}
          renderItem={({ startAt }) => (
            <AppText variant="caption">{startAt ? describeDiveStart(startAt) : 'No date'}</AppText>
          )}
        />
      </DetailRow>
    </CardContainer>
  );
}

function ImportedDiveList({ dives }: { dives: ImportedDive[] }): ReactElement {
  return (
    <CardContainer>
      <ExpandableList
        items={sortNewestFirst(dives)}
        itemsName="imported dives"
        renderItem={(dive) => (
          <DiveOutlineRow dive={dive} title={describeDiveStart(dive.startAt)} />
        )}
      />
    </CardContainer>
  );
}
