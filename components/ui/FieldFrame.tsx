// The label above a form control, and its hint or error directly under it.
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing, touchTarget } from '@/src/ui/tokens';

import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** For a field whose placeholder or surroundings already name it. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line: "Optional", "12 / 40". */
  labelNote?: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  isLabelHidden,
  labelNote,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error ?? null);
  const footnote = error ?? hint;

  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label">{label}</AppText>
          {labelNote ? (
            <AppText variant="caption" color="secondaryText" isTabular>
              {labelNote}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
      {footnote ? (
        <AppText variant="caption" color={error ? 'emergency' : 'secondaryText'}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box styles are for the control inside the frame. */
export const useFieldStyles = createThemedStyles((palette) => ({
  frame: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  box: {
    minHeight: touchTarget.emergency,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  focusedBox: {
    borderColor: palette.primary.text,
    boxShadow: `0 0 0 1px ${palette.primary.border}`,
  },
  invalidBox: { borderColor: palette.emergency.text },
}));
