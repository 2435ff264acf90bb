// Rejected files, each with its cause and what to do about it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { REJECTION_DESCRIPTIONS } from '@/src/diveImport/describeReport';
import type { RejectedFile } from '@/src/diveImport/importReport';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { ExpandableList } from './ExpandableList';

export function RejectedFileList({ files }: { files: RejectedFile[] }): ReactElement {
  return (
    <ExpandableList
      items={files}
      itemsName="unreadable files"
      renderItem={(file) => <RejectedFileRow file={file} />}
    />
  );
}

function RejectedFileRow({ file }: { file: RejectedFile }): ReactElement {
  const { warning } = usePalette();
  const { cause, advice } = REJECTION_DESCRIPTIONS[file.reason];
  return (
    <View
      accessible
      style={[styles.row, { backgroundColor: warning.tint, borderColor: warning.border }]}
    >
      <AppText variant="small" color="warning" numberOfLines={1} ellipsizeMode="middle">
        {file.name}
      </AppText>
      <AppText variant="bodyStrong">{cause}</AppText>
      <AppText variant="caption">{advice}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.md, borderRadius: radius.icon, borderWidth: 1 },
});
