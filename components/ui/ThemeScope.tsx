import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/store/appearance';

import { TextScale } from './TextScale';

/** Gives its children the text size, and the theme as CSS variables. A new theme remounts nothing. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const colours = useAppearance((appearance) => appearance.colours);
  const style = useMemo(
    () => vars(Object.fromEntries(Object.entries(colours).map(([token, colour]) => [`--${token}`, colour]))),
    [colours],
  );
  return (
    <View className="flex-1" style={style}>
      <TextScale place="content">{children}</TextScale>
    </View>
  );
}
