import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { TerminalInput } from '@/lib/terminal/input/terminal-input';

type Options = {
  input: TerminalInput;
  rowHeight: number;
  /** A full-screen program does its own scrolling, so a drag becomes arrow keys. */
  dragsArrows: boolean;
  onTap: () => void;
  onLongPress: (x: number, y: number) => void;
};

/** Built once and not on every frame, since each new gesture is sent to the native side. */
export function useBufferGestures(options: Options) {
  const { input, rowHeight, dragsArrows } = options;
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });
  return useMemo(() => {
    // In an object, because the worklets plugin gives each callback its own copy of a variable.
    const dragged = { rows: 0 };
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .enabled(dragsArrows)
        .onBegin(() => (dragged.rows = 0))
        .onUpdate(({ translationY }) => {
          const steps = Math.trunc(translationY / rowHeight) - dragged.rows;
          for (let done = 0; done < Math.abs(steps); done++)
            input.press({ key: steps > 0 ? 'ArrowUp' : 'ArrowDown' });
          dragged.rows += steps;
        }),
      Gesture.LongPress()
        .runOnJS(true)
        .onStart(({ x, y }) => latest.current.onLongPress(x, y)),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(rowHeight)
        .onStart(() => latest.current.onTap()),
    );
  }, [input, rowHeight, dragsArrows]);
}
