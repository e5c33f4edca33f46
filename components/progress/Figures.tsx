import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';

export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(([label, value]) => (
        <Panel key={label} accessible className="grow basis-36 gap-0">
          <Text variant="title">{value}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </Panel>
      ))}
    </View>
  );
}
