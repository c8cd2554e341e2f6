import { useWindowDimensions } from 'react-native';

/** Below this width, in points at the user's text size, the cards take a row each. */
const TWO_COLUMN_MIN_WIDTH = 350;

export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < TWO_COLUMN_MIN_WIDTH;
}
