import { useShallow } from 'zustand/react/shallow';

import { attemptOn, idsUnseen, stateOf, weekMarks } from '@/lib/weekly/attempts';
import type { WeekId } from '@/lib/weekly/types';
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

export function useWeekMarks(week: WeekId) {
  const today = useToday();
  return useWeekly(useShallow((record) => weekMarks(record, week, today)));
}

export function useUnseenResults(): string[] {
  const today = useToday();
  return useWeekly(useShallow((record) => idsUnseen(record, today)));
}
