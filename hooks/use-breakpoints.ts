import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 380;
const TWO_PANES_FROM = 600;

export function useBreakpoints() {
  const { width } = useWindowDimensions();
  return { isNarrow: width < NARROW_BELOW, hasTwoPanes: width >= TWO_PANES_FROM };
}
