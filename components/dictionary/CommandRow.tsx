import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ListRow } from '@/lib/dictionary/listing';
import { isBookmarked } from '@/lib/dictionary/shelf';
import { useShelf } from '@/store/shelf';

type Props = ListRow & { heading: string | null; isSelected: boolean; onOpen: (id: string) => void };

export const CommandRow = memo(function CommandRow({ command, reason, heading, isSelected, onOpen }: Props) {
  const isSaved = useShelf((shelf) => isBookmarked(shelf, command.id));
  return (
    <>
      {heading !== null && (
        <Text role="heading" variant="label" tone="muted" className="px-4 pb-1 pt-4">
          {heading}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label={[command.name, command.summary, reason, isSaved && 'bookmarked']
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(command.id)}
        className={cn('border-b border-border px-4 py-2.5 active:bg-tint', isSelected && 'bg-tint')}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="heading" tone="accent" className="shrink">
            {command.name}
          </Text>
          {isSaved && <Icon name="bookmark" size={16} tone="warn" />}
        </View>
        <Text variant="small">{command.summary}</Text>
        {reason !== null && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            ↳ {reason}
          </Text>
        )}
      </Pressable>
    </>
  );
});
