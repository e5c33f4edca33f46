import { categories, type Category } from '@/lib/dictionary/categories';
import type { CommandSummary } from '@/lib/dictionary/types';

import { isMastered } from './mastery';
import type { Progress } from './records';

export type CategoryMastery = { category: Category; commands: CommandSummary[]; mastered: number };

export const masteredAmong = (commands: CommandSummary[], cards: Progress['cards']): number =>
  commands.filter(({ id }) => isMastered(cards, id)).length;

/** Categories with none of the commands are left out. */
export const masteryByCategory = (pool: CommandSummary[], cards: Progress['cards']): CategoryMastery[] =>
  categories
    .map((category) => {
      const commands = pool.filter((command) => command.categoryId === category.id);
      return { category, commands, mastered: masteredAmong(commands, cards) };
    })
    .filter(({ commands }) => commands.length > 0);
