// A control that dials a number, labelled so that a screen reader says the digits.
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { useDialer } from '@/src/context/CallNumbersContext';
import { type CallTarget, formatCallTarget } from '@/src/emergencyNumbers/callTargets';

interface CallPressTargetProps {
  target: CallTarget;
  style: StyleProp<ViewStyle>;
  accessibilityHint?: string;
}

export function CallPressTarget({
  target,
  style,
  accessibilityHint,
  children,
}: PropsWithChildren<CallPressTargetProps>): ReactElement {
  const { dialTarget } = useDialer();
  return (
    <PressTarget
      accessibilityLabel={`Call ${formatCallTarget(target).toLowerCase()}`}
      accessibilityHint={accessibilityHint}
      onPress={() => dialTarget(target)}
      style={style}
    >
      {children}
    </PressTarget>
  );
}
