import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export const ICON_FONT = MaterialIcons.font as Record<string, number>;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, tone = 'muted', size = 20 }: { name: IconName; tone?: Token; size?: number }) {
  const color = useAppearance((appearance) => appearance.colours[tone]);
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
