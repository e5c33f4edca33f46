import { BLACK, type Tone, WHITE, withAlpha } from './colour';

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
  return layers.filter(([, opacity]) => opacity > 0).map(([colour, opacity]) => withAlpha(colour, opacity));
}
