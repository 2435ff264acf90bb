// Confirms the result that was just recorded, and offers to undo a wrong tap.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { formatNeuroResult } from '@/src/neuroExam/neuroResults';
import { formatClockTime } from '@/src/time/timestamp';
import { spacing } from '@/src/ui/tokens';

export function SavedResultLine({ exam }: { exam: NeuroExam }): ReactElement | null {
  const result = exam.undoableResult;
  const text =
    result && `${formatNeuroResult({ ...result, note: null })} at ${formatClockTime(result.at)}`;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View style={styles.line}>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
      <TextLink label="Undo" icon="arrow-undo-outline" onPress={exam.undoResult} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
