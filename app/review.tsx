import { router } from 'expo-router';

import { CommandChips } from '@/components/dictionary/CommandChips';
import { openCommand } from '@/components/dictionary/links';
import { beginQuiz } from '@/components/quiz/begin';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeDate } from '@/lib/calendar/wording';
import { reviewQueue, RIGHT_IN_A_ROW_TO_MASTER } from '@/lib/progress/mastery';
import { REVIEW_LENGTH } from '@/lib/quiz/plans';
import { useProgress } from '@/store/progress';
import { useToday } from '@/store/today';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function ReviewScreen() {
  const today = useToday();
  const cards = useProgress((progress) => progress.cards);
  const { dueIds, nextDate } = reviewQueue(cards, today);

  if (dueIds.length === 0) {
    const detail = nextDate
      ? `Next review: ${describeDate(nextDate, today)}.`
      : `Get a command right ${RIGHT_IN_A_ROW_TO_MASTER} times in a row to master it. It comes back here the next day.`;
    return (
      <Screen title="Review">
        <Page>
          <EmptyState icon="update" title="Nothing to review" detail={detail}>
            <Button kind="primary" label="Master more commands" onPress={() => router.replace('/practice')} />
          </EmptyState>
        </Page>
      </Screen>
    );
  }
  const ids = dueIds.slice(0, REVIEW_LENGTH);
  return (
    <Screen
      title="Review"
      footer={
        <Button
          kind="primary"
          className="grow"
          label="Start the review"
          onPress={() => beginQuiz('review')}
        />
      }
    >
      <Page>
        <Text>
          One question on each command. Get it right and it returns later than last time; miss it and it
          returns tomorrow.
        </Text>
        <Section title="Due now" aside={`${ids.length} of ${dueIds.length}`}>
          <CommandChips ids={ids} onOpen={openCommand} />
        </Section>
      </Page>
    </Screen>
  );
}
