import type { PaletteColours } from '@/lib/appearance/palettes';

/** How the buffer is drawn. Sizes are in dp. */
export type Grid = {
  cellWidth: number;
  rowHeight: number;
  fontSize: number;
  fontFamily: string;
  palette: Pick<PaletteColours, 'foreground' | 'background' | 'cursor' | 'ansi'>;
};

/** Between the pane's edge and the first column. */
export const GUTTER = 6;

/** For text with `allowFontScaling` off: the grid's sizes are already scaled. */
export const fixedText = ({ fontSize, fontFamily, rowHeight }: Omit<Grid, 'cellWidth' | 'palette'>) =>
  ({ position: 'absolute', fontSize, fontFamily, lineHeight: rowHeight, includeFontPadding: false }) as const;
