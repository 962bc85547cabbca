import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_HEIGHT = 700;

export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
}
