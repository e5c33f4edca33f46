import { useEffect } from 'react';

import { useToday } from '@/store/today';
import { settleWeeks } from '@/store/weekly';

/** Awards the marks that are due, at launch and whenever the date changes. */
export function useSettlement() {
  const today = useToday();
  useEffect(() => {
    // After the screen has been drawn, since grading takes a moment.
    const timer = setTimeout(() => void settleWeeks());
    return () => clearTimeout(timer);
  }, [today]);
}
