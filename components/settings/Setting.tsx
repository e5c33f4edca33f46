import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A labelled control, as one line of a `RowGroup`. */
export function Setting({ label, value, children }: { label: string; value?: string; children: ReactNode }) {
  return (
    <View className="gap-2 p-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        {value !== undefined && <Text tone="accent">{value}</Text>}
      </View>
      {children}
    </View>
  );
}
