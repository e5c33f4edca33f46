import { IconButton } from '@/components/ui/IconButton';
import { isBookmarked } from '@/lib/dictionary/shelf';
import { toggleBookmark, useShelf } from '@/store/shelf';

export function BookmarkButton({ commandId }: { commandId: string }) {
  const isSaved = useShelf((shelf) => isBookmarked(shelf, commandId));
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      tone={isSaved ? 'warn' : 'muted'}
      label={isSaved ? 'Remove bookmark' : 'Bookmark'}
      onPress={() => toggleBookmark(commandId)}
    />
  );
}
