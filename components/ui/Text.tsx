import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { FontWeight } from '@/lib/appearance/settings';
import type { Token } from '@/lib/appearance/themes';
import { useAppearance } from '@/store/appearance';

import { FONT_FAMILY } from './fonts';
import { useTextScale } from './TextScale';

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

/** Large type grows less than small, as it does from Android 14, so that a long word still fits a phone. */
const MOST_VARIANT_SCALE: Partial<Record<Variant, number>> = { figure: 1.25, title: 1.5, heading: 1.75 };

type Variant = keyof typeof VARIANTS;
export type AppTextProps = TextProps & { variant?: Variant; tone?: Token; weight?: FontWeight };

export function Text({ variant = 'body', tone = 'text', weight, style, ...rest }: AppTextProps) {
  const color = useAppearance((appearance) => appearance.colours[tone]);
  const scale = useTextScale();
  const most = Math.min(scale.most, MOST_VARIANT_SCALE[variant] ?? Infinity);
  // Not maxFontSizeMultiplier: on Android that holds the letters, and lets the line's height grow on.
  const isHeld = scale.system > most;
  const { fontSize, lineHeight } = VARIANTS[variant];
  return (
    <NativeText
      allowFontScaling={!isHeld}
      style={[
        VARIANTS[variant],
        { color },
        isHeld && { fontSize: fontSize * most, lineHeight: lineHeight * most },
        weight && { fontFamily: FONT_FAMILY[weight] },
        style,
      ]}
      {...rest}
    />
  );
}
