// A sign or note with its own sources: a bullet point, or a tinted box for a warning.
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Statement } from '@/src/cards/types';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { CitationLine } from './CitationLine';

interface StatementItemProps {
  statement: Statement;
  variant?: 'caption' | 'body' | 'bodyLarge';
  isWarning?: boolean;
}

export function StatementItem({
  statement: { text, sourceIds },
  variant = 'body',
  isWarning,
  children,
}: PropsWithChildren<StatementItemProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isWarning && styles.warning]}>
      <View style={styles.row}>
        {isWarning ? (
          <Icon name="warning" color="warning" />
        ) : (
          <AppText aria-hidden variant={variant} color="primary">
            •
          </AppText>
        )}
        <View style={styles.content}>
          <AppText
            variant={variant}
            accessibilityLabel={isWarning ? `Warning: ${text}` : undefined}
          >
            {text}
          </AppText>
          <CitationLine sourceIds={sourceIds} />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  item: { gap: spacing.sm },
  warning: {
    padding: spacing.md,
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: palette.warning.border,
    backgroundColor: palette.warning.tint,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xxs },
}));
