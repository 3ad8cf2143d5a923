import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 295;

/** True when the system font scale leaves too little width for content side by side. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
