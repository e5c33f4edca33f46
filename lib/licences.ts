import { lazy } from './lazy';

/** `text` is empty where a library ships none. */
export type Licence = { name: string; kind: string; text: string };

export const licences = lazy(() => require('@/content/compiled/licences.json') as Licence[]);
