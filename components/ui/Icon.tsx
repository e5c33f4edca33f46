import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

import { useTextScale } from './TextScale';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export const ICON_FONT = MaterialIcons.font as Record<string, number>;

/** An icon grows with the text beside it, but must leave that text its room. */
const MOST_SCALE = 1.3;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, tone = 'muted', size = 20 }: { name: IconName; tone?: Token; size?: number }) {
  const color = useAppearance((appearance) => appearance.colours[tone]);
  const { system, most } = useTextScale();
  return (
    <MaterialIcons name={name} size={size * Math.min(system, most, MOST_SCALE)} color={color} aria-hidden />
  );
}
