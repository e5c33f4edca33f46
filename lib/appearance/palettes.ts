export type PaletteColours = { background: string; foreground: string; cursor: string; ansi: string[] };

const colours = (list: string) => list.split(' ').map((hex) => `#${hex}`);

/** `ansi` is black, red, green, yellow, blue, magenta, cyan and white, then their bright forms. */
export const PALETTES = {
  AmberCRT: {
    background: '#140c02',
    foreground: '#ffb53d',
    cursor: '#ffd27f',
    ansi: colours(
      '2a1a05 f07830 d9b03a ffc857 d98f2b e89a5c f2c078 ffd699 a87a36 ff9550 f0cc55 ffe08a f5a93f ffb580 ffd9a0 fff1d6',
    ),
  },
  GreenPhosphor: {
    background: '#03120a',
    foreground: '#4dfa85',
    cursor: '#a6ffc2',
    ansi: colours(
      '0a2414 b5d94a 33d96b a3f06b 2fbf8f 7fd9a0 45e6b8 b0f5c4 3f9960 d4f56a 5cff94 c8ff94 4ae6b0 a5f5c0 7dffd9 e3ffec',
    ),
  },
  Tango: {
    background: '#111618',
    foreground: '#d3d7cf',
    cursor: '#eeeeec',
    ansi: colours(
      '2e3436 cc0000 4e9a06 c4a000 3465a4 75507b 06989a d3d7cf 555753 ef2929 8ae234 fce94f 729fcf ad7fa8 34e2e2 eeeeec',
    ),
  },
} satisfies Record<string, PaletteColours>;

export type PaletteName = keyof typeof PALETTES;
export const PALETTE_TITLES: Record<PaletteName, string> = {
  AmberCRT: 'Amber CRT',
  GreenPhosphor: 'Green Phosphor',
  Tango: 'Tango',
};
