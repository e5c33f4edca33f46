import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_MS = 1100;

/** Runs from 0 to `target`, slowing as it arrives. */
export function useCountUp(target: number, isWanted: boolean): number {
  const isMoving = !useReducedMotion() && isWanted;
  const [along, setAlong] = useState(0);
  useEffect(() => {
    if (!isMoving) return;
    let start: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      start ??= time;
      const fraction = Math.min(1, (time - start) / COUNT_MS);
      setAlong(1 - (1 - fraction) ** 2);
      if (fraction < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isMoving]);
  return isMoving ? Math.round(target * along) : target;
}
