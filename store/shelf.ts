import { useShallow } from 'zustand/react/shallow';

import { shelfFormat, withBookmarkToggled, withLookUp } from '@/lib/dictionary/shelf';

import { createPersistedStore } from './persisted';

export const useShelf = createPersistedStore(shelfFormat);

export const useBookmarkIds = () =>
  useShelf(useShallow((shelf) => shelf.bookmarks.map((it) => it.commandId)));

export const toggleBookmark = (commandId: string) =>
  useShelf.update((shelf) => withBookmarkToggled(shelf, commandId, Date.now()));

export const noteLookUp = (commandId: string) => useShelf.update((shelf) => withLookUp(shelf, commandId));
