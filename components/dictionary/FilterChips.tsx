import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { categories } from '@/lib/dictionary/categories';
import type { Filter, ListRow } from '@/lib/dictionary/listing';

const FILTERS: { id: Filter; name: string }[] = [
  { id: 'all', name: 'All' },
  { id: 'bookmarks', name: 'Bookmarks' },
  ...categories,
];

type Props = { groups: Map<Filter, ListRow[]>; value: Filter; onChange: (filter: Filter) => void };

export function FilterChips({ groups, value, onChange }: Props) {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Show" className="flex-row gap-2 px-4">
          {FILTERS.filter(({ id }) => groups.has(id) || id === value).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              count={groups.get(id)?.length ?? 0}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
