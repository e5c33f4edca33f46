import type { IconName } from '@/components/ui/Icon';
import type { KeyPress } from '@/lib/terminal/input/keys';
import type { StickyName } from '@/lib/terminal/input/sticky';

export type KeyDefinition = {
  label: string;
  /** For a screen reader, where the label is not enough. */
  spoken?: string;
  icon?: IconName;
  repeats?: boolean;
} & ({ press: KeyPress } | { sticky: StickyName } | { pastes: true });

const named = (label: string, key = label): KeyDefinition => ({ label, press: { key } });

const arrow = (label: string, icon: IconName): KeyDefinition => ({
  ...named(label, `Arrow${label}`),
  icon,
  repeats: true,
});

export const control = (letter: string) => ({
  label: `^${letter}`,
  spoken: `Ctrl+${letter}`,
  press: { key: letter, ctrl: true },
});

const symbols = (characters: string) => Array.from(characters, (character) => named(character));

/** Two lines of five on a phone, with Up over Down. */
export const FIRST_PAGE_IN_TWO_LINES: KeyDefinition[] = [
  named('Esc', 'Escape'),
  ...symbols('|/'),
  arrow('Up', 'arrow-upward'),
  named('-'),
  { label: 'Ctrl', sticky: 'ctrl' },
  named('Tab'),
  arrow('Left', 'arrow-back'),
  arrow('Down', 'arrow-downward'),
  arrow('Right', 'arrow-forward'),
];

export const FIRST_PAGE_IN_ONE_LINE = [
  'Ctrl',
  'Esc',
  'Tab',
  'Left',
  'Down',
  'Up',
  'Right',
  '|',
  '/',
  '-',
].map((label) => FIRST_PAGE_IN_TWO_LINES.find((key) => key.label === label)!);

export const FURTHER_PAGES: KeyDefinition[][] = [
  [
    ...Array.from('CZDRL', control),
    { label: 'Alt', sticky: 'alt' },
    named('Home'),
    named('End'),
    control('W'),
    { label: 'Paste', pastes: true },
  ],
  symbols('~$*><&;\'"!'),
  symbols('()[]\\{}_=#'),
];
