import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useBreakpoints } from '@/hooks/use-breakpoints';

export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  const { tile } = useBreakpoints();
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(([label, value]) => (
        <Panel key={label} accessible style={tile} className="min-w-[40%] gap-0">
          <Text variant="title">{value}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </Panel>
      ))}
    </View>
  );
}
