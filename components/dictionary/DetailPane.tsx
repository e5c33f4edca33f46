import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { TextScale } from '@/components/ui/TextScale';
import { findCommand } from '@/lib/dictionary/catalog';

import { BookmarkButton } from './BookmarkButton';
import { CommandDetail } from './CommandDetail';

/** The right-hand side of the Dictionary on a wide screen. */
export function DetailPane({
  commandId,
  onOpen,
}: {
  commandId: string | null;
  onOpen: (id: string) => void;
}) {
  const command = commandId === null ? undefined : findCommand(commandId);
  if (!command) {
    return (
      <View className="flex-1 justify-center overflow-hidden px-4">
        <EmptyState
          icon="menu-book"
          title="Pick a command"
          detail="Its syntax, flags, examples and tips will show here."
        />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <View className="flex-row items-center border-b border-border py-1 pl-4 pr-1">
        <TextScale place="bar">
          <Text role="heading" variant="title" tone="accent" className="flex-1">
            {command.name}
          </Text>
        </TextScale>
        <BookmarkButton commandId={command.id} />
      </View>
      <CommandDetail key={command.id} command={command} onOpen={onOpen} />
    </View>
  );
}
