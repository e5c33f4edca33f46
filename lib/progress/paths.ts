import { categories, type Category } from '@/lib/dictionary/categories';
import type { CommandSummary } from '@/lib/dictionary/types';

import { isMastered } from './mastery';
import type { Progress } from './records';

export type CategoryMastery = { category: Category; commands: CommandSummary[]; mastered: number };

export const masteredAmong = (commands: CommandSummary[], cards: Progress['cards']): number =>
  commands.filter(({ id }) => isMastered(cards, id)).length;

/** Categories with none of the commands are left out. */
export function masteryByCategory(pool: CommandSummary[], cards: Progress['cards']): CategoryMastery[] {
  const groups = new Map(categories.map(({ id }) => [id, [] as CommandSummary[]]));
  for (const command of pool) groups.get(command.categoryId)!.push(command);
  return categories.flatMap((category) => {
    const commands = groups.get(category.id)!;
    return commands.length > 0 ? { category, commands, mastered: masteredAmong(commands, cards) } : [];
  });
}
