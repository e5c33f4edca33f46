// The one source of the app's colours. tailwind.config.js reads the token names, so this file imports nothing.
const Slate = {
  ground: '#0f1720',
  panel: '#16212d',
  well: '#0a1017',
  border: '#2a3d50',
  text: '#dce8f2',
  muted: '#93a9bd',
  accent: '#3ccfe8',
  good: '#5fdc9a',
  bad: '#ff8a7a',
  warn: '#f2c14e',
  flag: '#f2c14e',
  string: '#8fdc8a',
  variable: '#c9a7ff',
  operator: '#ff9bb4',
};

export type ThemeColours = typeof Slate;

const Mono: ThemeColours = {
  ground: '#000000',
  panel: '#0c0c0c',
  well: '#000000',
  border: '#383838',
  text: '#e2e2e2',
  muted: '#a0a0a0',
  accent: '#ffffff',
  good: '#8fe0b0',
  bad: '#ff9a8f',
  warn: '#e8d08a',
  flag: '#b4c4d6',
  string: '#bcd0b4',
  variable: '#ccbcdc',
  operator: '#dcc0b0',
};

const Paper: ThemeColours = {
  ground: '#f6f1e7',
  panel: '#fffcf5',
  well: '#efe8da',
  border: '#cfc4ae',
  text: '#26221c',
  muted: '#5f574a',
  accent: '#1d4596',
  good: '#17663a',
  bad: '#a8281c',
  warn: '#7a5200',
  flag: '#8a4300',
  string: '#25642a',
  variable: '#6b2fa0',
  operator: '#a01e56',
};

const Olive: ThemeColours = {
  ground: '#191c10',
  panel: '#222717',
  well: '#12140b',
  border: '#414a2a',
  text: '#e8ecd6',
  muted: '#abb48c',
  accent: '#d2ea85',
  good: '#86dfa6',
  bad: '#ff9a80',
  warn: '#f0c060',
  flag: '#f0c060',
  string: '#9fd8c0',
  variable: '#d8b4f0',
  operator: '#f5a58a',
};

export const THEMES = { Mono, Paper, Slate, Olive };
export type ThemeName = keyof typeof THEMES;

/** A theme's colours, and those derived from them. */
export type Token = keyof ThemeColours | 'tint' | 'on-accent';
export const TOKENS = [...Object.keys(Slate), 'tint', 'on-accent'] as Token[];
