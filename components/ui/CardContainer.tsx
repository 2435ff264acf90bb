// The white card with a hairline border on which most content sits.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

export function CardContainer({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyles().card, style]} />;
}

/** For a control that looks like a card. */
export const useCardStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
}));
