import image from '@/content/compiled/machine.json';

const now = Math.floor(Date.now() / 1000) * 1000;

/** The learner's home as seeds for the oracle, with times in whole seconds so that both sides hold the same. */
export const homeFiles = image.home.map((seed) => ({
  ...seed,
  content: seed.content?.padEnd(seed.paddedSize ?? 0, '\0'),
  mtime: now - Math.round(seed.ageDays * 86_400) * 1000,
}));
