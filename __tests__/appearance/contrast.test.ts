import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { bitmapOverlays, gradientEnds } from '@/lib/appearance/backgrounds';
import { contrastRatio, mix, parseColour } from '@/lib/appearance/colour';
import { PALETTES } from '@/lib/appearance/palettes';
import { resolveAppearance } from '@/lib/appearance/resolve';
import { DEFAULT_APPEARANCE, RANGES, snapToRange } from '@/lib/appearance/settings';
import { THEMES } from '@/lib/appearance/themes';

const TEXT_TOKENS = [
  'text',
  'muted',
  'accent',
  'good',
  'bad',
  'warn',
  'flag',
  'string',
  'variable',
  'operator',
];
const over = (under, top) =>
  mix(under, top.slice(0, 7), top.length > 7 ? parseInt(top.slice(7), 16) / 255 : 1);

/** The least contrast of any text, with the layers stacked as the screen stacks them over the given pixels. */
function leastContrast(choices, pixels = []) {
  const { colours, backdrop, palette } = resolveAppearance({ ...DEFAULT_APPEARANCE, ...choices });
  const grounds = [colours.ground, ...pixels.map((pixel) => over(pixel, backdrop.veil))];
  const bare = grounds.flatMap((ground) => [ground, over(ground, colours.panel), colours.well]);
  const surfaces = bare.flatMap((surface) => [surface, over(surface, colours.tint)]);
  const terminal = grounds.slice(pixels.length ? 1 : 0).map((ground) => over(ground, palette.surface));
  return Math.min(
    ...TEXT_TOKENS.flatMap((token) => surfaces.map((surface) => contrastRatio(colours[token], surface))),
    ...[palette.foreground, ...palette.ansi.slice(1)].flatMap((ink) =>
      terminal.map((surface) => contrastRatio(ink, surface)),
    ),
    contrastRatio(colours['on-accent'], colours.accent),
  );
}

test('contrast is measured as WCAG does', () => {
  expect(contrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test.each(Object.keys(THEMES))(
  '%s keeps all text at 4.5:1 at either end of brightness and contrast',
  (theme) => {
    for (const palette of Object.keys(PALETTES)) {
      for (const brightness of [0.5, 1, 1.5]) {
        for (const contrast of [0.5, 1, 1.5]) {
          expect(leastContrast({ theme, palette, brightness, contrast })).toBeGreaterThanOrEqual(4.5);
        }
      }
    }
  },
);

test('text keeps 4.5:1 on any background', () => {
  const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const tone = fc.integer({ min: 10, max: 30 }).map((steps) => steps / 20);
  const choices = fc.record({
    theme: fc.constantFrom(...Object.keys(THEMES)),
    palette: fc.constantFrom(...Object.keys(PALETTES)),
    brightness: tone,
    contrast: tone,
    background: fc.record({
      type: fc.constantFrom('solid', 'gradient', 'bitmap'),
      colors: fc.tuple(colour, colour),
      imageUri: fc.constant('picture'),
    }),
  });
  fc.assert(
    fc.property(choices, colour, fc.nat(100), (chosen, pixel, along) => {
      const [from, to] = resolveAppearance(chosen).backdrop.colours;
      const behind = { solid: from, gradient: mix(from, to, along / 100), bitmap: pixel }[
        chosen.background.type
      ];
      expect(leastContrast(chosen, [behind])).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('at the default settings a theme keeps its own colours', () => {
  for (const [theme, colours] of Object.entries(THEMES)) {
    expect(resolveAppearance({ ...DEFAULT_APPEARANCE, theme }).colours).toMatchObject({
      ...colours,
      border: expect.any(String),
    });
  }
});

test('every palette has 16 colours', () => {
  expect(Object.values(PALETTES).map(({ ansi }) => new Set(ansi).size)).toEqual([16, 16, 16]);
});

test('a bitmap with no picture falls back to the theme', () => {
  const background = { ...DEFAULT_APPEARANCE.background, type: 'bitmap' };
  expect(resolveAppearance({ ...DEFAULT_APPEARANCE, background }).backdrop.kind).toBe('theme');
});

test('a picture is overlaid only when brightness or contrast has moved', () => {
  expect(bitmapOverlays({ brightness: 1, contrast: 1 })).toEqual([]);
  expect(bitmapOverlays({ brightness: 0.5, contrast: 0.5 })).toEqual(['#00000080', '#80808080']);
});

test('a gradient at 90 degrees runs left to right', () => {
  expect(gradientEnds(90)).toEqual({ x1: 0, x2: 1, y1: expect.closeTo(0.5), y2: expect.closeTo(0.5) });
});

test('colours are read as people type them', () => {
  expect([' #1A2B3C ', '1a2b3c', '#abc', 'blue', '#12345'].map(parseColour)).toEqual([
    '#1a2b3c',
    '#1a2b3c',
    '#aabbcc',
    null,
    null,
  ]);
});

test('values snap to their steps and stay in range', () => {
  expect([1.1500001, 0.2, 9].map((value) => snapToRange(value, RANGES.brightness))).toEqual([1.15, 0.5, 1.5]);
});
