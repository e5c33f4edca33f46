// Picks the commands that make fair wrong choices for an entry.
import type { CommandSource } from '../command-schema';
import { areAlike, mixed } from './wording';

/** Enough to vary the choices from one question to the next. */
const MOST_NEIGHBOURS = 12;

/** The entry's twins and successor, and whatever its examples say does the same job. */
function standIns(entry: CommandSource): string[] {
  const alternatives = entry.examples.flatMap(({ also }) =>
    also.map((line) => line.replace(/^sudo /, '').split(' ')[0] ?? ''),
  );
  return [entry.name, ...entry.aliases, ...entry.twins, entry.successor ?? entry.name, ...alternatives];
}

export function neighboursIn(entries: CommandSource[]): (entry: CommandSource) => CommandSource[] {
  const standInsOf = new Map(entries.map((entry) => [entry, new Set(standIns(entry))]));
  const shareStandIn = (first: CommandSource, second: CommandSource) =>
    [...(standInsOf.get(first) ?? [])].some((name) => standInsOf.get(second)?.has(name));

  return (entry) => {
    const distance = (other: CommandSource) => {
      const isRelated = entry.related.includes(other.name) || other.related.includes(entry.name);
      const sharesRelation = other.related.some((name) => entry.related.includes(name));
      // A learner rules out a tool that they have never heard of.
      return (isRelated ? 0 : sharesRelation ? 2 : 4) + Math.max(0, other.tier - entry.tier) * 1.5;
    };
    const near = entries.filter(
      (other) => other.category === entry.category || entry.related.includes(other.name),
    );
    const fair = near.filter(
      (other) => !shareStandIn(entry, other) && !areAlike(entry.summary, other.summary),
    );
    return mixed(fair, entry.name, ({ name }) => name)
      .sort((a, b) => distance(a) - distance(b))
      .slice(0, MOST_NEIGHBOURS);
  };
}
