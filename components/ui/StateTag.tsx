import { View } from 'react-native';

import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

import { Text } from './Text';

export function Lamp({ tone }: { tone: Token }) {
  const backgroundColor = useAppearance((appearance) => appearance.colours[tone]);
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />;
}

export function StateTag({ label, tone = 'muted' }: { label: string; tone?: Token }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-sm border border-border px-2 py-0.5">
      <Lamp tone={tone} />
      <Text variant="small" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
