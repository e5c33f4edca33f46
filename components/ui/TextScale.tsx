import { createContext, type ReactNode, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

/** How far text follows the system's text size, by where it stands. */
const MOST_SCALE = {
  /** What scrolls has no limit. */
  content: { phone: Infinity, tablet: Infinity },
  /** Any larger, and a field would show too little of a command. */
  field: { phone: 1.6, tablet: 2 },
  /** Bars stay put, and must leave room for the content between them. The terminal must keep 30 columns. */
  bar: { phone: 1.3, tablet: 1.75 },
  /** Several of these stand around the terminal at once. */
  strip: { phone: 1.15, tablet: 1.5 },
  /** A key keeps its size. */
  keys: { phone: 1.15, tablet: 1.15 },
};

type Place = keyof typeof MOST_SCALE;

export function useMostScale(place: Place): number {
  const { isWide, isShort } = useBreakpoints();
  return MOST_SCALE[place][isWide && !isShort ? 'tablet' : 'phone'];
}

const Scale = createContext({ system: 1, most: Infinity });

export const useTextScale = () => use(Scale);

export function TextScale({ place, children }: { place: Place; children: ReactNode }) {
  const system = useWindowDimensions().fontScale;
  const most = useMostScale(place);
  const scale = useMemo(() => ({ system, most }), [system, most]);
  return <Scale value={scale}>{children}</Scale>;
}
