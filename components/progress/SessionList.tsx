import { useState } from 'react';

import { openPastSession } from '@/components/quiz/links';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeDate } from '@/lib/calendar/wording';
import type { EndedSession } from '@/lib/progress/records';
import { scoreOf } from '@/lib/progress/roll-up';
import { titleOf, xpOf } from '@/lib/quiz/session';
import { capitalised } from '@/lib/wording';
import { useToday } from '@/store/today';

const PAGE = 10;

/** `sessions` are oldest first, and show newest first. */
export function SessionList({ sessions }: { sessions: EndedSession[] }) {
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  if (sessions.length === 0)
    return <Text tone="muted">Quizzes that you play will be listed here, with their questions.</Text>;
  return (
    <>
      <RowGroup>
        {sessions
          .slice(-shown)
          .reverse()
          .map((session) => (
            <Row
              key={session.id}
              title={titleOf(session)}
              detail={[
                capitalised(describeDate(session.date, today)),
                `${scoreOf(session)}/${session.questionIds.length}`,
                ...(session.state === 'abandoned' ? ['left early'] : []),
              ].join(' · ')}
              trailing={
                <Text variant="small" tone="accent">
                  +{xpOf(session)} XP
                </Text>
              }
              onPress={() => openPastSession(session.id)}
            />
          ))}
      </RowGroup>
      {sessions.length > shown && (
        <Button kind="quiet" label="Show earlier sessions" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
