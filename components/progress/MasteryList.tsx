import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { CategoryMastery } from '@/lib/progress/paths';

export function MasteryList({ rows }: { rows: CategoryMastery[] }) {
  return (
    <Panel className="gap-3">
      {rows.map(({ category, commands, mastered }) => (
        <View key={category.id} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="small" className="shrink">
              {category.name}
            </Text>
            <Text variant="small" tone="muted">
              {mastered}/{commands.length}
            </Text>
          </View>
          <ProgressBar
            label={`${category.name} mastered`}
            fraction={mastered / commands.length}
            tone="good"
          />
        </View>
      ))}
    </Panel>
  );
}
