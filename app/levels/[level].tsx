import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/frame/NotFound';
import { PathCategory } from '@/components/progress/PathCategory';
import { beginQuiz } from '@/components/quiz/begin';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LEVELS } from '@/lib/progress/levels';
import { masteredAmong, masteryByCategory } from '@/lib/progress/paths';
import { commandsOfLevel } from '@/lib/quiz/practice';
import { useProgress } from '@/store/progress';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function LevelPathScreen() {
  const params = useLocalSearchParams();
  const cards = useProgress((progress) => progress.cards);
  const level = LEVELS.find((name) => name === params.level);
  if (!level) return <NotFound title="There is no such level" />;
  const commands = commandsOfLevel(level);
  const mastered = masteredAmong(commands, cards);
  return (
    <Screen
      title={`${level} path`}
      footer={
        <Button
          kind="primary"
          className="grow"
          label="Practise the next commands"
          onPress={() => beginQuiz({ kind: 'level', level })}
        />
      }
    >
      <Page>
        <Panel>
          <Text variant="heading">
            {mastered} of {commands.length} mastered
          </Text>
          <ProgressBar
            label={`${level} commands mastered`}
            fraction={mastered / commands.length}
            tone="good"
          />
        </Panel>
        <RowGroup>
          {masteryByCategory(commands, cards).map((row, index) => (
            <PathCategory key={row.category.id} {...row} level={level} startsOpen={index === 0} />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
