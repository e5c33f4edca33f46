// Turns the settings into the colours on screen. Whatever is chosen, text keeps its contrast.
import {
  applyTone,
  BLACK,
  hasContrast,
  inkFor,
  leastAmount,
  mix,
  separate,
  TEXT_CONTRAST,
  type Tone,
  WHITE,
  atOpacity,
} from './colour';
import { type PaletteColours, PALETTES } from './palettes';
import type { Background, Settings } from './settings';
import { THEMES, type Token } from './themes';

/** Surfaces keep this much contrast with pure ink, which leaves room for text in colour. */
const SURFACE_CONTRAST = 8;
const TINT_OPACITY = 0.1;
const PANEL_OPACITY = 0.8;
const TERMINAL_OPACITY = 0.85;

export type Backdrop = {
  kind: 'theme' | Background['type'];
  colours: string[];
  imageUri: string | null;
  /** The theme's ground, laid over the background as thinly as legible text allows. */
  veil: string;
};

export type Palette = PaletteColours & {
  /** `background`, translucent when there is a background of the user's to show through. */
  surface: string;
};

export type Appearance = {
  isDark: boolean;
  colours: Record<Token, string>;
  /** Every opaque colour that the app's text can end up on. */
  surfaces: string[];
  backdrop: Backdrop;
  palette: Palette;
};

type Choices = Pick<Settings, 'theme' | 'palette' | 'background'> & Tone;

function backdropKind({ type, colors, imageUri }: Background): Backdrop['kind'] {
  const isComplete = { solid: colors.length > 0, gradient: colors.length > 1, bitmap: imageUri !== null }[
    type
  ];
  return isComplete ? type : 'theme';
}

/** The extremes that a background can put behind the text. */
function extremesOf(kind: Backdrop['kind'], [from = BLACK, to = from]: string[]): string[] {
  if (kind === 'bitmap') return [BLACK, WHITE];
  if (kind === 'gradient') return [0, 0.25, 0.5, 0.75, 1].map((along) => mix(from, to, along));
  return kind === 'solid' ? [from] : [];
}

function toneSurface(colour: string, ink: string, tone: Tone): string {
  return separate(applyTone(colour, tone), inkFor(ink), [ink], SURFACE_CONTRAST);
}

function resolvePalette(choices: Choices, behind: string[]): Palette {
  const { background: plain, foreground, cursor, ansi } = PALETTES[choices.palette];
  const toned = toneSurface(plain, WHITE, choices);
  const over = (colour: string) => [colour, ...behind.map((under) => mix(under, colour, TERMINAL_OPACITY))];
  const background = mix(
    toned,
    BLACK,
    leastAmount((amount) => hasContrast(WHITE, over(mix(toned, BLACK, amount)), SURFACE_CONTRAST)),
  );
  const legible = (colour: string) =>
    separate(applyTone(colour, choices), WHITE, over(background), TEXT_CONTRAST);
  return {
    background,
    surface: behind.length > 0 ? atOpacity(background, TERMINAL_OPACITY) : background,
    foreground: legible(foreground),
    cursor: legible(cursor),
    // Programs use black as a background, or as text on a bright one, so it stays dark.
    ansi: ansi.map((colour, index) => (index === 0 ? toneSurface(colour, WHITE, choices) : legible(colour))),
  };
}

export function resolveAppearance(choices: Choices): Appearance {
  const { ground: plainGround, panel: plainPanel, well: plainWell, border, ...inks } = THEMES[choices.theme];
  const ink = inkFor(plainGround);
  const ground = toneSurface(plainGround, ink, choices);
  const panel = toneSurface(plainPanel, ink, choices);
  const well = toneSurface(plainWell, ink, choices);

  const kind = backdropKind(choices.background);
  const backdropColours = choices.background.colors.map((colour) => applyTone(colour, choices));
  const extremes = extremesOf(kind, backdropColours);
  const veiled = (opacity: number) => extremes.map((colour) => mix(colour, ground, opacity));
  const veilOpacity = leastAmount((opacity) => hasContrast(ink, veiled(opacity), SURFACE_CONTRAST));
  const behind = veiled(veilOpacity);

  const tint = applyTone(inks.accent, choices);
  const bare = [ground, panel, well, ...behind, ...behind.map((under) => mix(under, panel, PANEL_OPACITY))];
  const surfaces = [...bare, ...bare.map((under) => mix(under, tint, TINT_OPACITY))];
  const legible = Object.fromEntries(
    Object.entries(inks).map(([token, colour]) => [
      token,
      separate(applyTone(colour, choices), ink, surfaces, TEXT_CONTRAST),
    ]),
  ) as typeof inks;

  return {
    isDark: ink === WHITE,
    colours: {
      ...legible,
      ground,
      well,
      panel: kind === 'theme' ? panel : atOpacity(panel, PANEL_OPACITY),
      border: separate(applyTone(border, choices), ink, [ground, panel], 1.4),
      tint: atOpacity(tint, TINT_OPACITY),
      'on-accent': separate(ground, inkFor(legible.accent), [legible.accent], TEXT_CONTRAST),
    },
    surfaces,
    backdrop: {
      kind,
      colours: backdropColours,
      imageUri: choices.background.imageUri,
      veil: atOpacity(ground, veilOpacity),
    },
    palette: resolvePalette(choices, behind),
  };
}
