// The compiled index. Lists of numbers are strings of character codes, which Hermes reads straight from its
// bytecode file: nothing is parsed or built before the first search.
import { firstFrom } from '@/lib/sorted';

/** The parts of content/synonyms.yaml that turn text into terms, the same way for entries and queries. */
export type Wording = {
  /** A word or two-word phrase, and what it is read as. */
  spellings: [string, string][];
  unstemmed: string[];
  ignored: string[];
};

export type SearchIndex = {
  wording: Wording;
  /** Stems, flags and shell symbols, sorted. A term's number is its place here. */
  terms: string[];
  /** By term: how much it says about a query, as a number of hundredths. */
  importance: string;
  /** By term: pairs of an entry's place and the term's strength there, in hundredths. */
  postings: string[];
  /** By term: pairs of a term with a like meaning and how alike it is, in hundredths. */
  synonyms: string[];
  /** Words as they are written, sorted, for completing and correcting. */
  words: string[];
  /** By word: its term. */
  wordTerms: string;
  /** By entry: for each line, its kind, its total importance in tenths, its length, then its terms. */
  lines: string[];
  /** By entry: how commonly it is used, as a factor in hundredths. */
  lifts: string;
  /** Names that are also everyday words. */
  everyday: string[];
  /** Names from other systems, each with the places of the entries that do its job. */
  counterparts: { name: string; system: string; entries: string }[];
  /** By entry: its keywords, one a line. The catalogue leaves them out. */
  keywords: string[];
};

export const HUNDREDTHS = 100;
export const TENTHS = 10;
export const LINE_HEADER = 3;

export const liftOf = (index: SearchIndex, entry: number): number =>
  index.lifts.charCodeAt(entry) / HUNDREDTHS;

export const packed = (numbers: number[]): string =>
  numbers.map((number) => String.fromCharCode(Math.round(number))).join('');

export function placeIn(sorted: string[], text: string): number | undefined {
  const place = firstFrom(sorted, text);
  return sorted[place] === text ? place : undefined;
}

/** From the first item that starts with `prefix` to just after the last. */
export const rangeOf = (sorted: string[], prefix: string): [number, number] => [
  firstFrom(sorted, prefix),
  firstFrom(sorted, `${prefix}\uffff`),
];
