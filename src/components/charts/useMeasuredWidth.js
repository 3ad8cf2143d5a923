import { useState } from 'react';

// About the inner width of a card on a phone.
const DEFAULT_INITIAL_WIDTH = 300;

/** Returns `[width, onLayout]`. A hidden screen measures 0, which keeps the previous width. */
export function useMeasuredWidth(initialWidth = DEFAULT_INITIAL_WIDTH) {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
