import { LevelBar } from '@/components/progress/LevelBar';
import { LevelLadder } from '@/components/progress/LevelLadder';
import { XpRates } from '@/components/progress/XpRates';
import { Columns } from '@/components/ui/Columns';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLearner } from '@/hooks/use-learner';
import { describePace } from '@/lib/progress/charts';
import { totalXp, xpByDate } from '@/lib/progress/ledger';
import { useToday } from '@/store/today';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function LevelsScreen() {
  const learner = useLearner();
  const today = useToday();
  const xp = totalXp(learner);
  return (
    <Screen title="Levels">
      <Page className="max-w-5xl">
        <Panel>
          <LevelBar xp={xp} />
          <Text>{describePace(xp, xpByDate(learner), today)}</Text>
        </Panel>
        <Columns
          first={
            <Section title="The ladder" aside="Levels lock nothing">
              <LevelLadder xp={xp} />
            </Section>
          }
          second={
            <Section title="How XP is earned">
              <XpRates />
            </Section>
          }
        />
      </Page>
    </Screen>
  );
}
