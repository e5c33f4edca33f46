// What the user keeps from the dictionary: bookmarks and recent look-ups, by command id.
import { z } from 'zod';

import type { RecordFormat } from '@/lib/storage/format';

const MOST_RECENTS = 8;

const schema = z.object({
  bookmarks: z.array(z.object({ commandId: z.string(), createdAt: z.number() })),
  /** Newest first. */
  recentIds: z.array(z.string()),
});

export type Shelf = z.infer<typeof schema>;

export const shelfFormat: RecordFormat<Shelf> = {
  name: 'shelf',
  schema,
  initial: { bookmarks: [], recentIds: [] },
};

export const isBookmarked = (shelf: Shelf, commandId: string): boolean =>
  shelf.bookmarks.some((bookmark) => bookmark.commandId === commandId);

export function withBookmarkToggled(shelf: Shelf, commandId: string, createdAt: number): Shelf {
  const others = shelf.bookmarks.filter((bookmark) => bookmark.commandId !== commandId);
  return {
    ...shelf,
    bookmarks: isBookmarked(shelf, commandId) ? others : [...others, { commandId, createdAt }],
  };
}

export function withLookUp(shelf: Shelf, commandId: string): Shelf {
  if (shelf.recentIds[0] === commandId) return shelf;
  const others = shelf.recentIds.filter((id) => id !== commandId);
  return { ...shelf, recentIds: [commandId, ...others].slice(0, MOST_RECENTS) };
}
