import { create } from 'zustand';

import { type Appearance, resolveAppearance } from '@/lib/appearance/resolve';
import { locatePicture } from '@/platform/pictures';

import { useSettings } from './settings';

/** Null until the background's picture is found, and if it has gone missing: the theme's ground shows instead. */
let pictureUri: string | null = null;

function resolve(): Appearance {
  const settings = useSettings.getState();
  return resolveAppearance({ ...settings, background: { ...settings.background, imageUri: pictureUri } });
}

/** The colours on screen, derived from the settings once per change. */
export const useAppearance = create<Appearance>(resolve);

async function findPicture() {
  const name = useSettings.getState().background.imageUri;
  pictureUri = name === null ? null : await locatePicture(name).catch(() => null);
  useAppearance.setState(resolve());
}

const COLOUR_SETTINGS = ['theme', 'palette', 'background', 'brightness', 'contrast'] as const;

useSettings.subscribe((settings, previous) => {
  if (COLOUR_SETTINGS.some((name) => settings[name] !== previous[name])) useAppearance.setState(resolve());
  if (settings.background.imageUri !== previous.background.imageUri) void findPicture();
});
if (useSettings.getState().background.imageUri !== null) void findPicture();
