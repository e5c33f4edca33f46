import { useEffect, useState } from 'react';

import { lazy } from '@/lib/lazy';
import { rollUpHistory, useHistory, useProgress } from '@/store/progress';
import { settleQuizAtLaunch } from '@/store/quiz';
import { armReminder } from '@/store/reminder';
import { useSettings } from '@/store/settings';
import { useShelf } from '@/store/shelf';
import { followTheCalendar } from '@/store/today';
import { useWeekly } from '@/store/weekly';

// Once a process: Android can rebuild the screen without a new launch.
const launch = lazy(async () => {
  await Promise.all(
    [useSettings, useProgress, useHistory, useShelf, useWeekly].map((store) => store.hydrated),
  );
  settleQuizAtLaunch();
  armReminder();
  void rollUpHistory();
});

/** True once the stored records are loaded and settled. No screen shows before that. */
export function useLaunch(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void launch().then(() => setIsReady(true));
    return followTheCalendar();
  }, []);
  return isReady;
}
