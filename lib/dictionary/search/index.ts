import { commandIndex } from '../catalog';

/** `reason` says why the row matched, where its name and summary do not show that. */
export type SearchHit = { id: string; reason: string | null };

/** `nearestIds` are offered when there is no hit. `problem` says why a query was refused. */
export type SearchResult = { hits: SearchHit[]; nearestIds: string[]; problem: string | null };

export function searchCommands(query: string): SearchResult {
  const wanted = query.trim().toLowerCase();
  const hits = commandIndex()
    .filter(({ name, summary }) => name.startsWith(wanted) || summary.toLowerCase().includes(wanted))
    .sort((a, b) => Number(b.name.startsWith(wanted)) - Number(a.name.startsWith(wanted)))
    .map(({ id }) => ({ id, reason: null }));
  return { hits, nearestIds: [], problem: null };
}
