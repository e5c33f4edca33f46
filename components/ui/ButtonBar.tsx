import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoints } from '@/hooks/use-breakpoints';

import { cn } from './cn';
import { TextScale } from './TextScale';

/** Buttons that stay under what scrolls, and above the keyboard. Those that `grow` share a line where they fit. */
export function ButtonBar({ children }: { children: ReactNode }) {
  const { isShort } = useBreakpoints();
  return (
    <View className="border-t border-border">
      <View
        className={cn(
          'w-full max-w-3xl flex-row flex-wrap-reverse gap-2 self-center px-4',
          isShort ? 'py-1.5' : 'py-3',
        )}
      >
        <TextScale place="bar">{children}</TextScale>
      </View>
    </View>
  );
}
