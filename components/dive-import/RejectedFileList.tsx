// Rejected files, each with its cause and what to do about it.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { REJECTION_DESCRIPTIONS } from '@/src/diveImport/describeReport';
import type { RejectedFile } from '@/src/diveImport/importReport';

import { DetailRow } from './DetailRow';
import { ExpandableList } from './ExpandableList';

export function RejectedFileList({ files }: { files: RejectedFile[] }): ReactElement {
  return (
    <CardContainer>
      <ExpandableList
        items={files}
        itemsName="unreadable files"
        renderItem={({ name, reason }) => {
          const { cause, advice } = REJECTION_DESCRIPTIONS[reason];
          return (
            <DetailRow icon="document-outline" tone="warning" title={cause} detail={advice}>
              <AppText variant="small" color="warning" numberOfLines={1} ellipsizeMode="middle">
                {name}
              </AppText>
            </DetailRow>
          );
        }}
      />
    </CardContainer>
  );
}
