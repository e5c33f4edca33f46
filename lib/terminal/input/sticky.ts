// Ctrl and Alt on the key row: a tap holds one for the next key, a double tap locks it.

export type Hold = 'off' | 'once' | 'locked';
export type StickyName = 'ctrl' | 'alt';
export type Sticky = Record<StickyName, Hold> & { tappedAt: number };

/** A little longer than Android's 300 ms, because missing it turns the key off. */
const DOUBLE_TAP_MS = 400;

export const RELEASED: Sticky = { ctrl: 'off', alt: 'off', tappedAt: 0 };

export function tapSticky(sticky: Sticky, name: StickyName, now: number): Sticky {
  const isDouble = sticky[name] === 'once' && now - sticky.tappedAt <= DOUBLE_TAP_MS;
  return { ...sticky, [name]: isDouble ? 'locked' : sticky[name] === 'off' ? 'once' : 'off', tappedAt: now };
}

const spend = (hold: Hold): Hold => (hold === 'once' ? 'off' : hold);

export const afterKey = (sticky: Sticky): Sticky =>
  sticky.ctrl === 'once' || sticky.alt === 'once'
    ? { ...sticky, ctrl: spend(sticky.ctrl), alt: spend(sticky.alt) }
    : sticky;
