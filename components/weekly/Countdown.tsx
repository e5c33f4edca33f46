import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { type AppTextProps, Text } from '@/components/ui/Text';
import type { DateKey } from '@/lib/calendar/date-key';
import { timeUntil } from '@/lib/weekly/wording';

/** The time left until a day begins. It ticks only while its screen is in view. */
export function Countdown({ to, ...rest }: AppTextProps & { to: DateKey }) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        setNow(Date.now());
        timer = setTimeout(tick, 1000 - (Date.now() % 1000));
      };
      tick();
      return () => clearTimeout(timer);
    }, []),
  );
  return (
    <Text role="timer" {...rest}>
      {timeUntil(to, now)}
    </Text>
  );
}
