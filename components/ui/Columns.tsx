import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

import { cn } from './cn';

type Props = { first: ReactNode; second: ReactNode; areBeside?: boolean; className?: string };

/** Two stacks of sections: side by side on a wide screen, one after the other on a phone. */
export function Columns({ first, second, areBeside, className = 'gap-5' }: Props) {
  const { hasTwoPanes } = useBreakpoints();
  const isRow = areBeside ?? hasTwoPanes;
  return (
    <View className={cn(className, isRow && 'flex-row')}>
      <View className={cn(className, isRow && 'flex-1')}>{first}</View>
      <View className={cn(className, isRow && 'flex-1')}>{second}</View>
    </View>
  );
}
