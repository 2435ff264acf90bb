// Scrolls the focused field clear of the keyboard, with room for the error under it.
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

const CLEARANCE_BELOW_FIELD = 48;

/** Returns the ref for the scroll view that holds the fields. */
export function useScrollToFocusedInput(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) return;

      const fieldBottom = input.getBoundingClientRect().bottom + CLEARANCE_BELOW_FIELD;
      const hiddenHeight = fieldBottom - viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0)
        scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
