// A pill that can be selected, and the wrapping row that holds several.
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** 'radio' when only one chip of the row can be selected. */
  role?: 'checkbox' | 'radio';
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'text'} isCentered>
        {label}
      </AppText>
    </PressTarget>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary.fill, backgroundColor: palette.primary.fill },
}));
