import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves the field's label and part of the previous field visible.
const INPUT_TOP_OFFSET = 72;

/** Scrolls the focused input of `contentRef` to the top of `scrollViewRef` when the keyboard opens. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current.contains(input)) return;
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_TOP_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
