import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  type Filter,
  groupByFilter,
  headingAt,
  type ListRow,
  looksLikeCommandLine,
  matchesFor,
} from '@/lib/dictionary/listing';
import { useBookmarkIds, useShelf } from '@/store/shelf';

import { CommandRow } from './CommandRow';
import { FilterChips } from './FilterChips';
import { openExplanation } from './links';
import { NoMatches } from './NoMatches';

type Props = { selectedId: string | null; onOpen: (id: string) => void };

/** While the keyboard opens, so that the first key is as quick as the rest. */
const loadSearchSoon = () => setTimeout(() => matchesFor('list files'));

function Shortcuts({ onOpen }: Pick<Props, 'onOpen'>) {
  const recentIds = useShelf((shelf) => shelf.recentIds);
  return (
    <View className="gap-3 border-b border-border py-3">
      <View className="flex-row flex-wrap gap-2 px-4">
        <Button
          kind="quiet"
          icon="manage-search"
          label="Explain a line"
          className="grow px-2"
          onPress={() => openExplanation()}
        />
        <Button
          kind="quiet"
          icon="compare-arrows"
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

export function CommandList({ selectedId, onOpen }: Props) {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  // The field shows each key at once, and the list follows.
  const query = useDeferredValue(typed.trim());
  const bookmarkIds = useBookmarkIds();
  const matches = useMemo(() => matchesFor(query), [query]);
  const groups = useMemo(() => groupByFilter(matches.rows, bookmarkIds), [matches, bookmarkIds]);
  const rows = groups.get(filter) ?? [];

  const list = useRef<FlashListRef<ListRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);

  return (
    <View className="flex-1">
      <View className="gap-2 border-b border-border py-3">
        <TextField
          className="px-4"
          label="Search commands"
          placeholder="Name, flag or task"
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          onFocus={loadSearchSoon}
          leading={<Icon name="search" />}
          trailing={
            typed !== '' && <IconButton icon="close" label="Clear the search" onPress={() => setTyped('')} />
          }
        />
        <FilterChips groups={groups} value={filter} onChange={setFilter} />
      </View>
      <FlashList
        ref={list}
        data={rows}
        extraData={selectedId}
        keyExtractor={(row) => row.command.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <CommandRow
            {...item}
            heading={query === '' ? headingAt(rows, index) : null}
            isSelected={item.command.id === selectedId}
            onOpen={onOpen}
          />
        )}
        ListHeaderComponent={
          <>
            {query === '' && filter === 'all' && <Shortcuts onOpen={onOpen} />}
            {looksLikeCommandLine(query) && (
              <Button
                icon="manage-search"
                label="Explain this line"
                className="m-3"
                onPress={() => openExplanation(query)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <NoMatches
            matches={matches}
            hasQuery={query !== ''}
            onShowAll={() => setFilter('all')}
            onOpen={onOpen}
          />
        }
      />
    </View>
  );
}
