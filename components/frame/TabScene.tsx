import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';

import { Appear } from '@/components/ui/Appear';

// A browser only stacks the other tabs behind, where their controls would still take focus.
const HIDDEN = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <Appear isShown={isFocused} rise={0} style={{ flex: 1, ...(!isFocused && HIDDEN) }}>
      {children}
    </Appear>
  );
}
