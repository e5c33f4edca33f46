import { useNavigation } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Learner } from '@/lib/progress/records';
import { useHistory, useProgress } from '@/store/progress';

/** A screen that is out of sight catches up when it returns, so that a quiz's answers do not wait for it. */
export function useLearner(): Learner {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        useProgress.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  const progress = useSyncExternalStore(subscribe, useProgress.getState);
  const history = useHistory();
  return useMemo(() => ({ progress, history }), [progress, history]);
}
