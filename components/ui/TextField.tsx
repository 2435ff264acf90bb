// A text input in a FieldFrame.
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { spacing, typography } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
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
  const { box, focusedBox, invalidBox } = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      labelNote={labelNote}
      hint={hint}
      error={error}
    >
      <View style={[box, isFocused && focusedBox, Boolean(error) && invalidBox]}>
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
          style={[
            styles.input,
            { color: palette.text },
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {typeof suffix === 'string' ? (
          <AppText color="secondaryText" style={styles.unit}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A line height would misalign single-line text on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
