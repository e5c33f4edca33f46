import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { sum } from '@/lib/progress/ledger';
import type { Session } from '@/lib/progress/records';
import { quitQuiz } from '@/store/quiz';

/**
 * Asks before going back ends a running quiz. A link from an entry to a tab leaves the quiz waiting on Learn,
 * except the Daily Challenge, which cannot wait.
 */
export function LeaveGuard({ session, isRunning }: { session: Session; isRunning: boolean }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  const isDaily = session.mode === 'daily';

  function leave(action: NavigationAction) {
    navigation.dispatch(action);
    quitQuiz();
  }
  function ask(action: NavigationAction) {
    setWayOut(action);
    // A browser's Back has already changed the address, and a second one would leave the app unasked.
    if (Platform.OS === 'web' && action.type === 'RESET') history.forward();
  }
  usePreventRemove(isRunning, ({ data: { action } }) => {
    if (!isDaily && !navigation.isFocused()) navigation.dispatch(action);
    else if (isDaily || session.answers.length > 0) ask(action);
    else leave(action);
  });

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
