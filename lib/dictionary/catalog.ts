import { lazy } from '@/lib/lazy';

import type { Command, CommandDetail, CommandSummary, ComparisonCard } from './types';

/** Every command, in alphabetical order. */
export const commandIndex = lazy(() => require('@/content/compiled/command-index.json') as CommandSummary[]);

// One JSON text per command, so that opening an entry parses that entry alone.
const detailTexts = lazy(() => require('@/content/compiled/command-details.json') as string[]);

const positionByName = lazy(() => {
  const positions = new Map<string, number>();
  commandIndex().forEach(({ aliases }, position) => aliases.forEach((name) => positions.set(name, position)));
  commandIndex().forEach(({ id }, position) => positions.set(id, position));
  return positions;
});

/** Finds a command's list row by its id or an alias. */
export const findSummary = (name: string): CommandSummary | undefined =>
  commandIndex()[positionByName().get(name) ?? -1];

const opened = new Map<string, Command>();

/** Finds a whole entry by its id or an alias. */
export function findCommand(name: string): Command | undefined {
  const summary = findSummary(name);
  if (!summary) return undefined;
  if (!opened.has(summary.id)) {
    const detail = JSON.parse(detailTexts()[positionByName().get(name)!]!) as CommandDetail;
    opened.set(summary.id, { ...summary, ...detail });
  }
  return opened.get(summary.id);
}

/** Cards about the most used commands come first. */
export const comparisons = lazy(() => require('@/content/compiled/comparisons.json') as ComparisonCard[]);

export const comparisonsWith = (commandId: string): ComparisonCard[] =>
  comparisons().filter((card) => card.commandIds.includes(commandId));
