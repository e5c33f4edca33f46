import { create } from 'zustand';

import { type Appearance, resolveAppearance } from '@/lib/appearance/resolve';

import { useSettings } from './settings';

/** The colours on screen, derived from the settings once per change. */
export const useAppearance = create<Appearance>(() => resolveAppearance(useSettings.getState()));

const COLOUR_SETTINGS = ['theme', 'palette', 'background', 'brightness', 'contrast'] as const;

useSettings.subscribe((settings, previous) => {
  if (COLOUR_SETTINGS.some((name) => settings[name] !== previous[name])) {
    useAppearance.setState(resolveAppearance(settings));
  }
});
