import { useEffect } from 'react';

import { shellsAmong } from '@/lib/packages/catalogue';
import { DEFAULT_SHELL } from '@/lib/terminal/tabs';
import { loadInstalledPackages, usePackages } from '@/store/packages';

/** The shells that a real tab can run. */
export function useInstalledShells(): string[] {
  useEffect(() => void loadInstalledPackages(), []);
  return [DEFAULT_SHELL, ...shellsAmong(usePackages((packages) => packages.installedIds))];
}
