import { type Settings, settingsFormat } from '@/lib/appearance/settings';

import { createPersistedStore } from './persisted';

export const useSettings = createPersistedStore(settingsFormat);

export const changeSettings = (changes: Partial<Settings>) =>
  useSettings.update((settings) => ({ ...settings, ...changes }));
