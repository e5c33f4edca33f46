import { attemptOn, stateOf } from '@/lib/weekly/attempts';
import { useToday } from '@/store/today';
import { useWeekly } from '@/store/weekly';

export const useAttempt = (id: string) => useWeekly((record) => attemptOn(record, id));

export function useScenarioState(id: string) {
  const today = useToday();
  return useWeekly((record) => stateOf(record, id, today));
}

/** What the answer field holds. */
export function useAnswerText(id: string): string {
  const { draft, answer } = useAttempt(id);
  return draft ?? answer ?? '';
}
