import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** True when a screen needs smaller pictures and gaps to show its main action without scrolling. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
