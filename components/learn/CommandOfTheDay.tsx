import { useMemo } from 'react';

import { openCommand } from '@/components/dictionary/links';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { commandIndex } from '@/lib/dictionary/catalog';
import { commandOfTheDay } from '@/lib/dictionary/command-of-the-day';
import { useToday } from '@/store/today';

export function CommandOfTheDay() {
  const today = useToday();
  const { id, name, summary } = useMemo(() => commandOfTheDay(commandIndex(), today), [today]);
  return (
    <Panel className="gap-1 bg-well" onPress={() => openCommand(id)}>
      <Text variant="heading" tone="accent">
        <Text variant="heading" tone="muted">
          ${' '}
        </Text>
        {name}
      </Text>
      <Text variant="small">{summary}</Text>
    </Panel>
  );
}
