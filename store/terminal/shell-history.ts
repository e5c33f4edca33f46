import { shellHistoryFormat } from '@/lib/terminal/records';
import { savedHistoryOver } from '@/lib/terminal/saved-history';
import { files } from '@/platform/files';

import { createPersistedStore } from '../persisted';

export const useShellHistory = createPersistedStore(shellHistoryFormat, files);

export const savedHistory = savedHistoryOver(
  () => useShellHistory.getState().lines,
  (lines) => useShellHistory.update(() => ({ lines })),
);
