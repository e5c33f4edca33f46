import { DEFAULT_SHELL } from '@/lib/terminal/tabs';

/** The shells that a real tab can run. */
export const useInstalledShells = (): string[] => [DEFAULT_SHELL];
