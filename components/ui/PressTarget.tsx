// The base of every control: a required label, a role, the minimum target size and press feedback.
import type { PropsWithChildren, ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, touchTarget } from '@/src/ui/tokens';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function PressTarget({
  role = 'button',
  style,
  ...pressableProps
}: PropsWithChildren<PressTargetProps>): ReactElement {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: touchTarget.minimum, minWidth: touchTarget.minimum },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
