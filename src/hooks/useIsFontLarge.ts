import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** True when the system's text size needs the room that icons and side-by-side text would take. */
export function useIsFontLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
