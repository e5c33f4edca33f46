import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** For inside a `Page` or a list. `children` are the things to do next. */
export function EmptyState(props: { icon: IconName; title: string; detail: string; children?: ReactNode }) {
  const { isShort } = useBreakpoints();
  return (
    <View className={cn('w-full max-w-lg items-center gap-3 self-center', isShort ? 'py-3' : 'py-8')}>
      {!isShort && (
        <View className="rounded-md border border-border bg-tint p-3">
          <Icon name={props.icon} tone="accent" size={28} />
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {props.title}
      </Text>
      <Text tone="muted" className="mb-1 text-center">
        {props.detail}
      </Text>
      {props.children}
    </View>
  );
}
