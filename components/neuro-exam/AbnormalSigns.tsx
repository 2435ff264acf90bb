// What makes a step abnormal, as one paragraph that is short enough to stay beside the answers.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CitationLine } from '@/components/first-aid/CitationLine';
import { AppText } from '@/components/ui/AppText';
import type { Statement } from '@/src/cards/types';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

export function AbnormalSigns({ signs }: { signs: Statement[] }): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.panel}>
      <AppText variant={isShortScreen ? 'caption' : 'body'}>
        <AppText variant={isShortScreen ? 'label' : 'bodyStrong'} color="warning">
          Abnormal if:
        </AppText>{' '}
        {signs.map(({ text }) => text).join(' ')}
      </AppText>
      <CitationLine sourceIds={[...new Set(signs.flatMap(({ sourceIds }) => sourceIds))]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: palette.warning.border,
    backgroundColor: palette.warning.tint,
  },
}));
