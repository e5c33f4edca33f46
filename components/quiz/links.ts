import { router } from 'expo-router';

export type Navigation = 'navigate' | 'replace';

export const openQuiz = (id: string, how: Navigation = 'navigate') =>
  router[how]({ pathname: '/quiz/[id]', params: { id } });

export const openPastSession = (id: string) =>
  router.navigate({ pathname: '/results/[id]', params: { id, past: '1' } });
