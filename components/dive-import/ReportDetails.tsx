// The lists under an import's summary: what was left out and why, then what came in.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { groupSkippedDives, type SkipGroup } from '@/src/diveImport/describeReport';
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
          <SectionLabel>
            {rejectedFiles.length === 1
              ? 'This file could not be read'
              : 'These files could not be read'}
          </SectionLabel>
          <RejectedFileList files={rejectedFiles} />
        </>
      )}
      {skipGroups.length > 0 && (
        <>
          <SectionLabel>Skipped</SectionLabel>
          <CardContainer>
            {skipGroups.map((group) => (
              <SkipGroupRow key={group.label} group={group} />
            ))}
          </CardContainer>
        </>
      )}
      {importedDives.length > 0 && (
        <>
          <SectionLabel>Imported</SectionLabel>
          <ImportedDiveList dives={importedDives} />
        </>
      )}
    </>
  );
}

function SkipGroupRow({
  group: { label, explanation, dives },
}: {
  group: SkipGroup;
}): ReactElement {
  return (
    <DetailRow icon="remove-circle-outline" tone="neutral" title={label} detail={explanation}>
      <ExpandableList
        items={dives}
        itemsName={`of the ${label}`}
        renderItem={({ startAt }) => (
          <AppText variant="caption">{startAt ? describeDiveStart(startAt) : 'No date'}</AppText>
        )}
      />
    </DetailRow>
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
