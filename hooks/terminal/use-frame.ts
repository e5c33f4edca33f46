import { useEffect, useReducer } from 'react';

import type { Session } from '@/lib/terminal/session';

/** Nobody can read a flood, so drawing it seldom leaves the time to the keys. */
const FLOOD_FRAME_MS = 50;

/** Renders again after the session changes, at most once a frame, and never while it is out of sight. */
export function useFrame(session: Session, isShown: boolean): void {
  const [, nextFrame] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isShown) return undefined;
    const { screen } = session;
    let request: number | undefined;
    let drawn = { at: 0, endRow: screen.endRow };
    const draw = (now: number) => {
      const isFlood = screen.endRow - drawn.endRow > screen.rows;
      request = isFlood && now - drawn.at < FLOOD_FRAME_MS ? requestAnimationFrame(draw) : undefined;
      if (request !== undefined) return;
      drawn = { at: now, endRow: screen.endRow };
      nextFrame();
    };
    const requestDraw = () => void (request ??= requestAnimationFrame(draw));
    const unsubscribe = session.changes.add(requestDraw);
    requestDraw();
    return () => {
      unsubscribe();
      if (request !== undefined) cancelAnimationFrame(request);
    };
  }, [session, isShown]);
}
