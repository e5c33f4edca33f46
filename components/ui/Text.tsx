import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { FontWeight } from '@/lib/appearance/settings';
import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

import { FONT_FAMILY } from './fonts';

const VARIANTS = {
  figure: { fontSize: 32, lineHeight: 40, fontFamily: FONT_FAMILY.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: FONT_FAMILY.bold },
  heading: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILY.bold },
  body: { fontSize: 14, lineHeight: 22, fontFamily: FONT_FAMILY.regular },
  small: { fontSize: 12, lineHeight: 18, fontFamily: FONT_FAMILY.regular },
  label: {
    fontSize: 12,
    lineHeight: 18,
    fontFamily: FONT_FAMILY.bold,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type AppTextProps = TextProps & { variant?: keyof typeof VARIANTS; tone?: Token; weight?: FontWeight };

export function Text({ variant = 'body', tone = 'text', weight, style, ...rest }: AppTextProps) {
  const color = useAppearance((appearance) => appearance.colours[tone]);
  return (
    <NativeText
      style={[VARIANTS[variant], { color }, weight && { fontFamily: FONT_FAMILY[weight] }, style]}
      {...rest}
    />
  );
}
