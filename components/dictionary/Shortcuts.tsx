import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/use-breakpoints';
import { useShelf } from '@/store/shelf';

import { openExplanation } from './links';

/** What heads the whole list: the two tools, and the entries last opened. */
export function Shortcuts({ onOpen }: { onOpen: (id: string) => void }) {
  // Without their icons, the two buttons share one line of a narrow pane.
  const { isShort } = useBreakpoints();
  const recentIds = useShelf((shelf) => shelf.recentIds);
  return (
    <View className={cn('border-b border-border', isShort ? 'gap-1.5 py-1.5' : 'gap-3 py-3')}>
      <View className="flex-row flex-wrap gap-2 px-4">
        <Button
          kind="quiet"
          icon={isShort ? undefined : 'manage-search'}
          label="Explain a line"
          className="grow px-2"
          onPress={() => openExplanation()}
        />
        <Button
          kind="quiet"
          icon={isShort ? undefined : 'compare-arrows'}
          label="Compare"
          className="grow px-2"
          onPress={() => router.navigate('/compare')}
        />
      </View>
      {recentIds.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View className="flex-row items-center gap-2 px-4">
            <Text variant="label" tone="muted">
              Recent
            </Text>
            {recentIds.map((id) => (
              <Chip key={id} label={id} onPress={() => onOpen(id)} />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
