import { lazy } from '@/lib/lazy';

import { commandIndex, findCommand } from '../catalog';
import { createSearch, type SearchResult } from './engine';
import type { SearchIndex } from './format';

export type { SearchHit, SearchResult } from './engine';

const search = lazy(() =>
  createSearch(require('@/content/compiled/search-index.json') as SearchIndex, commandIndex(), (id) =>
    findCommand(id)!,
  ),
);

export const searchCommands = (query: string): SearchResult => search()(query);
