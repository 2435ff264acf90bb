// A labelled text input with its hint or error directly under it.
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { createThemedStyles, usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, touchTarget, typography } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose placeholder or surroundings already name it. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line: "Optional", "12 / 40". */
  labelNote?: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Shown inside the field after the text: a unit or a button. */
  suffix?: string | ReactElement;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  labelNote,
  hint,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);
  const footnote = error ?? hint;

  return (
    <View style={styles.field}>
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
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={palette.secondaryText}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {typeof suffix === 'string' ? (
          <AppText color="secondaryText" style={styles.unit}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
      {footnote ? (
        <AppText variant="caption" color={error ? 'emergency' : 'secondaryText'}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: spacing.xs },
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
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    // A line height would misalign single-line text on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
}));
