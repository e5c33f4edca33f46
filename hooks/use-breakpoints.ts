import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 600;
/** Two panes need this much more when the system's text is twice the size, or their words would break. */
const WIDER_FOR_LARGE_TEXT = 300;
/** What the tab rail, a notch and the navigation buttons take from a phone on its side. */
const SIDEWAYS_EDGES = 136;
/** A phone on its side. */
const SHORT_BELOW = 500;
/** Two tiles fit across a small phone, and one when the system's text is large. */
const TILE_WIDTH = 132;

export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  const isShort = height < SHORT_BELOW;
  const isSideways = isWide && isShort;
  const room = width - (isSideways ? SIDEWAYS_EDGES : 0);
  return {
    isWide,
    isShort,
    /** There is width to spare and no height, so what would stand above or below goes beside. */
    isSideways,
    hasTwoPanes: room >= WIDE_FROM + WIDER_FOR_LARGE_TEXT * Math.max(0, fontScale - 1),
    tile: { flexGrow: 1, flexShrink: 1, flexBasis: TILE_WIDTH * fontScale },
  };
}
