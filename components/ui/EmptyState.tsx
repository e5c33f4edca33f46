import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** `children` are the things to do next. */
export function EmptyState(props: { icon: IconName; title: string; detail: string; children?: ReactNode }) {
  return (
    <View className="w-full max-w-md items-center gap-3 self-center px-4 py-10">
      <View className="rounded-md border border-border bg-tint p-3">
        <Icon name={props.icon} tone="accent" size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {props.title}
      </Text>
      <Text tone="muted" className="text-center">
        {props.detail}
      </Text>
      {props.children}
    </View>
  );
}
