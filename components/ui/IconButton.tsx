// A round button that shows only an icon.
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius } from '@/src/ui/tokens';

import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size="large" />
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
