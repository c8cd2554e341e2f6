import { useWindowDimensions } from 'react-native';

const SMALL_SCREEN_MAX_HEIGHT = 640;

/** Whether decoration must give way so that a screen's main content or action stays in view. */
export function useIsSmallScreen(): boolean {
  return useWindowDimensions().height <= SMALL_SCREEN_MAX_HEIGHT;
}
