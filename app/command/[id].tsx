import { useLocalSearchParams } from 'expo-router';

import { BookmarkButton } from '@/components/dictionary/BookmarkButton';
import { CommandDetail } from '@/components/dictionary/CommandDetail';
import { openCommand } from '@/components/dictionary/links';
import { NotFound } from '@/components/frame/NotFound';
import { Screen } from '@/components/ui/Screen';
import { findCommand } from '@/lib/dictionary/catalog';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function CommandScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const command = findCommand(id) ?? findCommand(id.trim().toLowerCase());
  if (!command) return <NotFound title="That command is not in the dictionary" />;
  return (
    <Screen title={command.name} actions={<BookmarkButton commandId={command.id} />}>
      <CommandDetail key={command.id} command={command} onOpen={openCommand} />
    </Screen>
  );
}
