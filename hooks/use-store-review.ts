import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isStoreReviewDue } from '@/lib/progress/events';
import { askForStoreReview } from '@/platform/store-review';
import { changeProgress, useProgress } from '@/store/progress';
import { useToday } from '@/store/today';

/** Asks on coming back to the screen that uses this, so never in the middle of something. */
export function useStoreReview() {
  useFocusEffect(
    useCallback(() => {
      if (!isStoreReviewDue(useProgress.getState(), useToday.getState())) return;
      changeProgress(({ progress }, today) => ({ ...progress, storeReviewAskedOn: today }));
      void askForStoreReview();
    }, []),
  );
}
