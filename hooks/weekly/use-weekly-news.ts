import { idsUnseen } from '@/lib/weekly/attempts';
import { weekOf } from '@/lib/weekly/weeks';
import { useToday } from '@/store/today';
import { useWeekly } from '@/store/weekly';

import { useOpenWeeklyTask } from './use-open-weekly-task';

/** What the dot on the Weekly tab stands for, if there is one. */
export function useWeeklyNews(): string | undefined {
  const today = useToday();
  const hasOpenTask = useOpenWeeklyTask();
  return useWeekly((record) => {
    if (idsUnseen(record, today).length > 0) return 'new results';
    return hasOpenTask && record.lastWeekSeen !== weekOf(today) ? 'new week' : undefined;
  });
}
