import { commandIndex, findSummary } from './catalog';
import type { CategoryId } from './categories';
import { searchCommands, type SearchResult } from './search';
import type { CommandSummary } from './types';

export type Filter = 'all' | 'bookmarks' | CategoryId;
export type ListRow = { command: CommandSummary; reason: string | null };
export type Matches = Omit<SearchResult, 'hits'> & { rows: ListRow[] };

/** With no query, every command: the most used first, since that is where a learner starts. */
export function matchesFor(query: string): Matches {
  if (query.trim() === '') {
    const commands = [1, 2, 3].flatMap((tier) => commandIndex().filter((command) => command.tier === tier));
    return { rows: commands.map((command) => ({ command, reason: null })), nearestIds: [], problem: null };
  }
  const { hits, ...rest } = searchCommands(query);
  return { ...rest, rows: hits.map(({ id, reason }) => ({ command: findSummary(id)!, reason })) };
}

const TIER_TITLES = { 1: 'Most used', 2: 'Well known', 3: 'Specialist' };

/** The heading above a row of the unsearched list, where one is due. */
export function headingAt(rows: ListRow[], index: number): string | null {
  const tier = rows[index]?.command.tier;
  return tier && tier !== rows[index - 1]?.command.tier ? TIER_TITLES[tier] : null;
}

/** The rows behind each chip. */
export function groupByFilter(rows: ListRow[], bookmarkIds: string[]): Map<Filter, ListRow[]> {
  const bookmarks = new Set(bookmarkIds);
  const groups = new Map<Filter, ListRow[]>([
    ['all', rows],
    ['bookmarks', rows.filter((row) => bookmarks.has(row.command.id))],
  ]);
  for (const row of rows) {
    if (!groups.has(row.command.categoryId)) groups.set(row.command.categoryId, []);
    groups.get(row.command.categoryId)!.push(row);
  }
  return groups;
}

/** Whether a query has flags, a pipe or a redirection, and so is worth explaining. */
export const looksLikeCommandLine = (query: string): boolean =>
  /\S\s+[-–—]{1,2}\w|\S\s*[|><]\s*\S/.test(query);
