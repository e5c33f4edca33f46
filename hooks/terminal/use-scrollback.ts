import { useCallback, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import type { Screen } from '@/lib/terminal/screen/screen';

import { useStateFor } from '../use-state-for';

/** Offsets are rounded to the device's pixels, so the end is never met exactly. */
const AT_END_DP = 3;

/** Where the user has scrolled to. Rows are counted from `origin`, so they stay put as old ones are dropped. */
type Held = { origin: number; offset: number; liveTop: number; cols: number };

/**
 * Scrolling for a screen. An empty scroll view supplies the feel and the bar, and `top` says which rows to
 * draw, so following the output never waits on a list's layout. Where the view lacks the room for `hiddenRows`
 * of the screen, the cursor's row is one that shows.
 */
export function useScrollback(screen: Screen, rowHeight: number, hiddenRows: number) {
  const scroller = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const [remembered, setHeld] = useStateFor<Held>(screen);
  const liveTop = screen.endRow - screen.rows;
  const stillApplies = remembered?.cols === screen.cols && remembered.liveTop > screen.firstRow;
  const held = stillApplies && !screen.isAlternate ? remembered : undefined;
  const origin = held?.origin ?? screen.firstRow;
  const range = (liveTop - origin) * rowHeight;

  const isFollowing = !held;
  const keepAtEnd = () => {
    if (isFollowing) scroller.current?.scrollToEnd({ animated: false });
  };
  useLayoutEffect(() => {
    if (!isFollowing) return;
    // When the content shrinks the offset drops, which must not read as the user scrolling up.
    lastOffset.current = Math.min(lastOffset.current, range);
    scroller.current?.scrollToEnd({ animated: false });
  }, [screen, isFollowing, range]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const end = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const movedUp = offset < lastOffset.current - AT_END_DP;
    if (held || offset > lastOffset.current) lastOffset.current = offset;
    if (end - offset < AT_END_DP) setHeld(undefined);
    else if (held) setHeld({ ...held, offset });
    else if (movedUp) setHeld({ origin, offset, liveTop, cols: screen.cols });
  }

  return {
    scroller,
    /** How far the view can scroll, in dp. */
    range,
    /** The row at the top of the view. It has a fraction between rows. */
    top: held
      ? Math.max(screen.firstRow, Math.min(liveTop, origin + held.offset / rowHeight))
      : Math.min(liveTop + hiddenRows, screen.cursor.row),
    isFollowing,
    follow: useCallback(() => setHeld(undefined), [setHeld]),
    keepAtEnd,
    onScroll,
  };
}
