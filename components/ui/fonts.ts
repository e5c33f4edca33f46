import type { FontWeight } from '@/lib/appearance/settings';

/** Android ignores fontWeight on a custom font, so each weight is a family of its own. */
export const FONT_FAMILY: Record<FontWeight, string> = {
  regular: 'mono-regular',
  medium: 'mono-medium',
  bold: 'mono-bold',
};

export const FONT_FILES: Record<string, number> = {
  [FONT_FAMILY.regular]: require('@/content/compiled/mono-regular.ttf'),
  [FONT_FAMILY.medium]: require('@/content/compiled/mono-medium.ttf'),
  [FONT_FAMILY.bold]: require('@/content/compiled/mono-bold.ttf'),
};
