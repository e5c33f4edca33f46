import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from './cn';
import { Text } from './Text';

type Props = { title: string; aside?: string; className?: string; children: ReactNode };

export function Section({ title, aside, className, children }: Props) {
  return (
    <View className={cn('gap-2', className)}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text role="heading" variant="label" tone="muted" className="shrink">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="small" tone="muted" className="shrink">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
