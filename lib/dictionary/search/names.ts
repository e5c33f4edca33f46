// Finds the commands that a query names, rightly or nearly.
import type { CommandSummary, Subcommand } from '../types';
import { liftOf, type SearchIndex } from './format';
import { slipsBetween } from './spelling';
import { isFlag } from './words';

/** `spelling` is the entry's name, or the alias that matched. */
export type Named = { entry: number; spelling: string; isAlias: boolean };

/** Shorter text is one slip away from, or part of, too many names. */
const SHORTEST_GUESSED = 3;
/** A word this long still resembles a name after two slips. */
const TWO_SLIPS_FROM = 4;
/** One row of chips. */
const MOST_NEAREST = 5;

const SEPARATOR = /\s*(?:\|\|?|&&|;|\$\()\s*/;
const isOperand = (token: string) => /[\d/=:+@~$*<>"']|\.\w|^\.+$/.test(token);
const isPresent = (named: Named | undefined) => named !== undefined;

/** "ssh keygen" and "apt get" are names too. */
const hyphenated = (text: string) => text.toLowerCase().replace(/ /g, '-');

export function createNameFinder(
  index: SearchIndex,
  commands: CommandSummary[],
  subcommandsOf: (entry: number) => Subcommand[],
) {
  const names = commands.map(({ name }, entry): Named => ({
    entry,
    spelling: name.toLowerCase(),
    isAlias: false,
  }));
  commands.forEach(({ aliases }, entry) => {
    for (const alias of aliases) names.push({ entry, spelling: alias.toLowerCase(), isAlias: true });
  });
  const bySpelling = new Map(names.map((named) => [named.spelling, named]));
  const find = (token = '') => bySpelling.get(token.toLowerCase().replace(/^\/[a-z/]*bin\//, ''));

  const where = (fits: (named: Named) => boolean) =>
    names
      .filter(fits)
      .sort(
        (a, b) => Number(a.isAlias) - Number(b.isAlias) || liftOf(index, b.entry) - liftOf(index, a.entry),
      );
  const within = (word: string, slips: number) =>
    word.length < SHORTEST_GUESSED
      ? []
      : where(({ spelling }) => slipsBetween(word, spelling, slips) <= slips);

  /** "find large files" is a task, while "find . -size +1M" and "git commit" are command lines. */
  function areArguments(tokens: string[], { entry }: Named): boolean {
    if (tokens.some(isFlag) || 2 * tokens.filter(isOperand).length >= tokens.length) return true;
    const first = tokens[0]!.toLowerCase();
    if (first === 'command' && tokens.length === 1) return true;
    const fits = (name: string) => (tokens.length === 1 ? name.startsWith(first) : name === first);
    return subcommandsOf(entry).some(({ name }) => name.split(', ').some(fits));
  }

  function calledInPart(part: string, isPipeline: boolean): (Named | undefined)[] {
    const [first, ...rest] = part.split(' ');
    const command = find(first);
    if (!command) return rest.some(isFlag) || isFlag(part) ? [rest.map(find).find(isPresent)] : [];
    if (command.spelling === 'sudo' && find(rest[0])) return [find(rest[0]), command];
    return isPipeline || (rest.length > 0 && areArguments(rest, command)) ? [command] : [];
  }

  return {
    exact: (text: string) => [find(hyphenated(text)), find(text.replace(/ /g, ''))].filter(isPresent),
    /** The commands of a command line, in order. */
    calledIn(text: string): Named[] {
      const parts = text.split(SEPARATOR);
      return parts.flatMap((part) => calledInPart(part, parts.length > 1)).filter(isPresent);
    },
    startingWith(text: string): Named[] {
      const prefix = hyphenated(text);
      return where(({ spelling }) => spelling.startsWith(prefix));
    },
    containing: (word: string) =>
      word.length < SHORTEST_GUESSED ? [] : where(({ spelling }) => spelling.includes(word)),
    misspelt: (word: string) => within(word, 1),
    nearest(word: string): number[] {
      const near = [...within(word, 1), ...(word.length < TWO_SLIPS_FROM ? [] : within(word, 2))];
      return [...new Set(near.map(({ entry }) => entry))].slice(0, MOST_NEAREST);
    },
  };
}
