import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/Sheet';
import { sum } from '@/lib/progress/ledger';
import type { Session } from '@/lib/progress/records';
import { quitQuiz } from '@/store/quiz';

/** Asks before any way out of a running quiz: the header, Android's back button or a link to a tab. */
export function LeaveGuard({ session, isRunning }: { session: Session; isRunning: boolean }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  const isDaily = session.mode === 'daily';

  function leave(action: NavigationAction) {
    navigation.dispatch(action);
    quitQuiz();
  }
  usePreventRemove(isRunning, ({ data: { action } }) =>
    isDaily || session.answers.length > 0 ? setWayOut(action) : leave(action),
  );

  if (!wayOut) return null;
  const earned = `You keep the ${sum(session.answers.map(({ xp }) => xp))} XP earned so far`;
  return (
    <ConfirmSheet
      title={isDaily ? 'Leave the Daily Challenge?' : 'Quit this quiz?'}
      message={
        isDaily
          ? `It is scored as it stands, and there is no second try today. ${earned}.`
          : `${earned}, but an unfinished quiz does not count toward your streak.`
      }
      confirmLabel={isDaily ? 'Leave and score it' : 'Quit'}
      cancelLabel="Keep going"
      isDestructive
      onConfirm={() => leave(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
