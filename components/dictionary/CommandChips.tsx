import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

export function CommandChips({ ids, onOpen }: { ids: string[]; onOpen: (id: string) => void }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id) => (
        <Chip key={id} label={id} onPress={() => onOpen(id)} />
      ))}
    </View>
  );
}
