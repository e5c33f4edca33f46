import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

/** Two stacks of sections: side by side on a tablet, one after the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasTwoPanes } = useBreakpoints();
  const column = hasTwoPanes ? 'flex-1 gap-5' : 'gap-5';
  return (
    <View className={hasTwoPanes ? 'flex-row gap-5' : 'gap-5'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
