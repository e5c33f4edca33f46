import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { DateKey } from '@/lib/calendar/date-key';
import { formatDate } from '@/lib/calendar/wording';
import { calendarUpTo } from '@/lib/progress/charts';
import type { History } from '@/lib/progress/records';
import { counted } from '@/lib/wording';
import { useAppearance } from '@/store/appearance';
import { useSettings } from '@/store/settings';

const WEEKS = 20;
const CELL = 16;

export function ActivityCalendar({ days, today }: { days: History['days']; today: DateKey }) {
  const { accent, well, border, text } = useAppearance((appearance) => appearance.colours);
  const goal = useSettings((settings) => settings.dailyGoal);
  const weeks = useMemo(() => calendarUpTo(days, today, WEEKS), [days, today]);
  const activeDays = weeks.flat().filter(({ xp }) => xp > 0).length;
  const summary = `XP on ${counted(activeDays, 'day')} since ${formatDate(weeks[0]![0]!.date, 'd MMM')}`;
  return (
    <Panel>
      <View accessible role="img" aria-label={summary} style={{ aspectRatio: WEEKS / 7 }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WEEKS * CELL} ${7 * CELL}`}>
          {weeks.flatMap((week, column) =>
            week.map(({ date, xp }, row) => (
              <Rect
                key={date}
                x={column * CELL + 1.5}
                y={row * CELL + 1.5}
                width={CELL - 3}
                height={CELL - 3}
                rx={2}
                fill={xp > 0 ? accent : well}
                fillOpacity={xp > 0 && xp < goal ? 0.4 : 1}
                stroke={date === today ? text : border}
              />
            )),
          )}
        </Svg>
      </View>
      <Text variant="small" tone="muted">
        {summary}. A column is a week from Monday, and a full square met your daily goal.
      </Text>
    </Panel>
  );
}
