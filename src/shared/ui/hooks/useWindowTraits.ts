import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const TALL_WINDOW_HEIGHT = 760;
const LARGE_FONT_SCALE = 1.4;

export function useIsTallWindow(): boolean {
  return useSafeAreaFrame().height / useWindowDimensions().fontScale >= TALL_WINDOW_HEIGHT;
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
