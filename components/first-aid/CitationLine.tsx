// The sources of a note or sign as one quiet line, which opens their full references.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatSourceLabel, getOrderedSources } from '@/src/cards/sources';
import { touchTarget, typography } from '@/src/ui/tokens';

function preventLineBreaks(label: string): string {
  return label.replaceAll(' ', '\u00A0');
}

export function CitationLine({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const labels = getOrderedSources(sourceIds).map(formatSourceLabel);
  const isSourced = labels.length > 0;
  return (
    <PressTarget
      accessibilityLabel={isSourced ? `Sources: ${labels.join('; ')}` : 'Unsourced'}
      onPress={() => navigation.navigate('References', { sourceIds })}
      style={styles.line}
    >
      <AppText variant="small" color={isSourced ? 'secondaryText' : 'warning'}>
        {isSourced ? labels.map(preventLineBreaks).join(' · ') : 'Unsourced'}
      </AppText>
    </PressTarget>
  );
}

// The target extends upwards, over the cited text, so that it overlaps no control below.
const TARGET_EXTENSION = touchTarget.minimum - typography.small.lineHeight;

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', marginTop: -TARGET_EXTENSION, paddingTop: TARGET_EXTENSION },
});
