import { useWindowDimensions } from 'react-native';

const TWO_PANES_FROM = 600;
/** A phone on its side. */
const SHORT_BELOW = 500;
/** Two tiles fit across a small phone, and one when the system's text is large. */
const TILE_WIDTH = 144;

export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    hasTwoPanes: width >= TWO_PANES_FROM,
    isShort: height < SHORT_BELOW,
    tile: { flexGrow: 1, flexBasis: TILE_WIDTH * fontScale },
  };
}
