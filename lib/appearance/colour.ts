// Colours are "#rrggbb" throughout.
type Channels = [number, number, number];

export const BLACK = '#000000';
export const WHITE = '#ffffff';
/** WCAG asks 4.5 of ordinary text. The rest covers the rounding of each translucent layer. */
export const TEXT_CONTRAST = 4.6;

const channelsOf = (colour: string) =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16)) as Channels;
const toHex = (channel: number) =>
  Math.round(Math.min(255, Math.max(0, channel)))
    .toString(16)
    .padStart(2, '0');
const colourOf = (channels: number[]) => `#${channels.map(toHex).join('')}`;

export const atOpacity = (colour: string, alpha: number): string => colour + toHex(alpha * 255);

/** `top` laid over `base` at the given opacity. */
export function mix(base: string, top: string, opacity: number): string {
  const above = channelsOf(top);
  return colourOf(channelsOf(base).map((channel, index) => channel + (above[index]! - channel) * opacity));
}

function luminance(colour: string): number {
  const [red, green, blue] = channelsOf(colour).map((channel) => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  }) as Channels;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrastRatio(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

/** Black or white, whichever stands out more on `ground`. */
export const inkFor = (ground: string): string =>
  contrastRatio(ground, WHITE) > contrastRatio(ground, BLACK) ? WHITE : BLACK;

export const hasContrast = (colour: string, others: string[], least: number): boolean =>
  others.every((other) => contrastRatio(colour, other) >= least);

const STEPS = 25;
/** The least amount from 0 to 1 that passes the test, or 1. */
export function leastAmount(passes: (amount: number) => boolean): number {
  let step = 0;
  while (step < STEPS && !passes(step / STEPS)) step += 1;
  return step / STEPS;
}

/** Moves `colour` toward `pole` only as far as the contrast with all `others` needs. */
export const separate = (colour: string, pole: string, others: string[], least: number): string =>
  mix(
    colour,
    pole,
    leastAmount((amount) => hasContrast(mix(colour, pole, amount), others, least)),
  );

export type Tone = { brightness: number; contrast: number };

export const applyTone = (colour: string, { brightness, contrast }: Tone): string =>
  colourOf(channelsOf(colour).map((channel) => (channel * brightness - 128) * contrast + 128));

/** Reads "#1A2B3C", "1a2b3c" or "#abc". */
export function parseColour(typed: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(typed.trim().toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
