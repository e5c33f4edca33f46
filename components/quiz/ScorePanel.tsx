import { View } from 'react-native';

import { LevelBar } from '@/components/progress/LevelBar';
import { Panel } from '@/components/ui/Panel';
import { StateTag } from '@/components/ui/StateTag';
import { Text } from '@/components/ui/Text';
import { useCountUp } from '@/hooks/use-count-up';
import type { EndedSession } from '@/lib/progress/records';
import { scoreOf } from '@/lib/progress/roll-up';
import { itemiseXp, xpOf } from '@/lib/quiz/session';

export function ScorePanel({ session, isFresh }: { session: EndedSession; isFresh: boolean }) {
  const earned = xpOf(session);
  const counted = useCountUp(earned, isFresh);
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <View>
          <Text variant="label" tone="muted">
            Score
          </Text>
          <Text variant="figure">
            {scoreOf(session)} / {session.questionIds.length}
          </Text>
        </View>
        <View>
          <Text variant="label" tone="muted">
            Earned
          </Text>
          <Text variant="figure" tone="accent">
            +{counted} XP
          </Text>
        </View>
      </View>
      {session.state === 'abandoned' && (
        <StateTag
          tone="warn"
          label={`Left after ${session.answers.length} of ${session.questionIds.length}`}
        />
      )}
      <View className="gap-1 border-y border-border py-2">
        {itemiseXp(session).map(({ label, xp }) => (
          <View key={label} className="flex-row justify-between gap-3">
            <Text variant="small" tone="muted" className="shrink">
              {label}
            </Text>
            <Text variant="small" className="shrink-0">
              {xp} XP
            </Text>
          </View>
        ))}
      </View>
      <LevelBar xp={session.xpBefore + counted} />
    </Panel>
  );
}
