import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useFirstFew } from '@/hooks/use-first-few';
import { categories } from '@/lib/dictionary/categories';
import type { Filter, ListRow } from '@/lib/dictionary/listing';

const FILTERS: { id: Filter; name: string }[] = [
  { id: 'all', name: 'All' },
  { id: 'bookmarks', name: 'Bookmarks' },
  ...categories,
];
const CHIPS_IN_SIGHT = 4;

type Props = { groups: Map<Filter, ListRow[]>; value: Filter; onChange: (filter: Filter) => void };

export function FilterChips({ groups, value, onChange }: Props) {
  const filters = FILTERS.filter(({ id }) => groups.has(id) || id === value);
  const shown = useFirstFew(filters, CHIPS_IN_SIGHT);
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Show" className="flex-row gap-2 px-4">
          {shown.map(({ id, name }) => (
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
