import { BLACK, type Tone, WHITE, atOpacity } from './colour';
import type { Background } from './settings';

/** As in CSS: 0 degrees runs upward and 90 to the right. */
export function gradientEnds(angle: number) {
  const radians = (angle * Math.PI) / 180;
  const [across, down] = [Math.sin(radians) / 2, -Math.cos(radians) / 2];
  return { x1: 0.5 - across, y1: 0.5 - down, x2: 0.5 + across, y2: 0.5 + down };
}

const MID_GREY = '#808080';

/** Translucent layers that give a picture the brightness and contrast of the rest. */
export function bitmapOverlays({ brightness, contrast }: Tone): string[] {
  const layers: [colour: string, opacity: number][] = [
    [BLACK, 1 - brightness],
    [WHITE, (brightness - 1) / 2],
    [MID_GREY, 1 - contrast],
    // No layer can stretch a picture's range, so more contrast deepens it behind the text.
    [BLACK, (contrast - 1) / 3],
  ];
  return layers.filter(([, opacity]) => opacity > 0).map(([colour, opacity]) => atOpacity(colour, opacity));
}

export const SWATCHES = {
  Midnight: '#0b1d3a',
  Ocean: '#0b4f6c',
  Pine: '#0f4030',
  Aubergine: '#3b1a4a',
  Wine: '#52162a',
  Coffee: '#40291a',
  Cobalt: '#2456d6',
  Teal: '#12a5a0',
  Moss: '#5d8f2e',
  Violet: '#7a45d0',
  Coral: '#e8604c',
  Amber: '#f0a81e',
  Sky: '#cfe6fa',
  Mint: '#d2f2e0',
  Sand: '#f2e3c2',
  Rose: '#f8d7e0',
  White: WHITE,
  Black: BLACK,
};

/** Changes the type and keeps the colours. A gradient needs two, so it is given any that it lacks. */
export function withType(background: Background, type: Background['type']): Background {
  if (type !== 'gradient') return { ...background, type };
  const [from = SWATCHES.Ocean, to = SWATCHES.Aubergine] = background.colors;
  return { ...background, type, colors: [from, to] };
}
