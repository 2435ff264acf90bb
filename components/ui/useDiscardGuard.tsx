// Asks before a screen with unsaved edits is left, whether by button, gesture or Android's back.
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuard {
  /** For ScreenLayout's `sheet` prop. */
  discardSheet: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  return {
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you typed has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
