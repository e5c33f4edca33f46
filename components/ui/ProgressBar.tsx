import { View } from 'react-native';

import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: {
  label: string;
  fraction: number;
  tone?: Token;
}) {
  const backgroundColor = useAppearance((appearance) => appearance.colours[tone]);
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2.5 overflow-hidden rounded-sm border border-border bg-well"
    >
      <View className="h-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
