// Fill the gap: an example with one flag, or its command, left out.
import { spellingsOf } from '@/lib/command-line/flags';
import type { Call, FlagUse } from '@/lib/command-line/types';
import type { Flag } from '@/lib/dictionary/types';

import { namingQuestion } from './about-command';
import { rivalFlags, spelledOut } from './about-flags';
import { type Draft, GAP, type Subject } from './draft';
import { doesTheJob, type ExampleLine, flagsOf, isHard } from './example-line';
import { choiceQuestion, inSentence, mixed, wholeWord } from './wording';

/** Longer lines wrap too much to be read at a glance on a phone. */
export const MAX_SHOWN_CODE = 90;

const shapeOf = (spelling: string) => (/^-[^-]$/.test(spelling) ? 'letter' : spelling.replace(/\w[\w.-]*/, 'word'));

/** The flags that may stand where this call's flags do. */
export const flagsOpenTo = ({ entry, args }: Call): Flag[] => [
  ...args.flatMap((arg) => (arg.kind === 'subcommand' ? arg.subcommand.flags : [])),
  ...(entry?.flags ?? []),
];

/** "-xzf" without its z is "-x ___ -f". Undefined where the word cannot be told from another like it. */
function withGap(code: string, { word, spelling, values }: FlagUse): string | undefined {
  const words = code.split(' ');
  const at = words.indexOf(word.text);
  if (at < 0 || at !== words.lastIndexOf(word.text) || !word.text.startsWith('-')) return undefined;
  const letterAt = word.text.indexOf(spelling.slice(1));
  if (letterAt < 0 || word.text.includes(spelling.slice(1), letterAt + 1)) return undefined;
  const before = word.text.slice(0, letterAt);
  const after = word.text.slice(letterAt + spelling.length - 1);
  words[at] = `${before === '-' ? '' : `${before} `}${GAP}${after && values.length === 0 ? ` -${after}` : after}`;
  return words.join(' ');
}

function flagGap({ entry, lookup }: Subject, line: ExampleLine, own: Call, use: FlagUse): Draft[] {
  const { flag, spelling } = use;
  const code = withGap(line.code, use);
  if (!flag || !code || doesTheJob(line, code.replace(GAP, ''), lookup)) return [];
  // A flag that shows everything would show what is asked for too.
  const unused = flagsOpenTo(own).filter((other) => !other.flag.endsWith('--all') && !flagsOf(own).some((each) => each.flag === other));
  const rivals = rivalFlags(entry.name, flag, unused, line.tag).flatMap((other) => {
    const same = spellingsOf(other.flag).find((each) => shapeOf(each) === shapeOf(spelling));
    return same && !doesTheJob(line, code.replace(GAP, same), lookup) ? { other, same } : [];
  });
  const contrast = rivals[0] && `, while ${rivals[0].same} means "${inSentence(rivals[0].other.meaning)}"`;
  return choiceQuestion({
    name: `gap:${line.tag}`,
    hard: isHard(entry, line),
    prompt: `${line.explain}. Which flag fills the gap?`,
    code,
    answers: [spelling],
    wrong: rivals.map(({ same }) => same),
    choicesAreCode: true,
    explanation: `${spelledOut(flag, spelling)} means "${inSentence(flag.meaning)}"${contrast}.`,
  });
}

export function flagGapQuestions(subject: Subject, lines: ExampleLine[]): Draft[] {
  return lines.flatMap((line) => {
    const { own, code, tag } = line;
    if (!own || code.length > MAX_SHOWN_CODE) return [];
    const uses = mixed(flagsOf(own), tag, ({ spelling }) => spelling);
    return uses.flatMap((use) => flagGap(subject, line, own, use)).slice(0, 1);
  });
}

export function commandGapQuestions(subject: Subject, lines: ExampleLine[]): Draft[] {
  return lines.flatMap(({ code, explain, tag }) => {
    const gapped = code.replace(wholeWord(subject.entry.name), GAP);
    if (gapped === code) return [];
    const isBare = gapped.replace('sudo ', '') === GAP;
    return namingQuestion(subject, `command:${tag}`, `${explain}. Which command ${isBare ? 'does that' : 'fills the gap'}?`, isBare ? undefined : gapped);
  });
}
