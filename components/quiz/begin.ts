import { router } from 'expo-router';
import { create } from 'zustand';

import { useProgress } from '@/store/progress';
import { type QuizRequest, startQuiz } from '@/store/quiz';
import { showToast } from '@/store/toast';

type Navigation = 'push' | 'replace';

/** A quiz that waits for the learner's word: see QuizPrompt. */
export const useAskedQuiz = create<{ request: QuizRequest | null }>(() => ({ request: null }));

export const openQuiz = (id: string, how: Navigation = 'push') =>
  router[how]({ pathname: '/quiz/[id]', params: { id } });

export const openPastSession = (id: string) =>
  router.navigate({ pathname: '/results/[id]', params: { id, past: '1' } });

export function startAndOpen(request: QuizRequest, how?: Navigation) {
  const id = startQuiz(request);
  if (id) openQuiz(id, how);
  else
    showToast(
      request === 'daily' ? "Today's challenge is already played" : 'There is nothing to ask here yet',
    );
}

const DOUBLE_TAP_MS = 600;

/** Asks first when that would use up the day's one attempt, or end a quiz that is under way. */
export function beginQuiz(request: QuizRequest, how?: Navigation) {
  const { active } = useProgress.getState();
  const isUntouched = active?.answers.length === 0;
  if (isUntouched && Math.abs(Date.now() - active.startedAt) < DOUBLE_TAP_MS) return;
  if (request === 'daily' || (active && (active.mode === 'daily' || !isUntouched)))
    useAskedQuiz.setState({ request });
  else startAndOpen(request, how);
}
