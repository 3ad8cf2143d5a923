import { useState } from 'react';

/** Returns `[width, onLayout]`. A hidden screen measures 0, which keeps the previous width. */
export function useMeasuredWidth(initialWidth) {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
