import { useMemo } from 'react';
import { View } from 'react-native';

import { openCommand } from '@/components/dictionary/links';
import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/Code';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/lib/progress/records';
import type { Question } from '@/lib/quiz/bank';
import { markAnswer } from '@/lib/quiz/marking';

const MOST_OTHER_ANSWERS = 3;

export function Feedback({ question, answer }: { question: Question; answer: Session['answers'][number] }) {
  const { correct, given, xp } = answer;
  const { remark } = useMemo(() => markAnswer(question, given), [question, given]);
  const [best, ...others] = question.answers;
  const tone = correct ? 'good' : 'bad';
  return (
    <Panel aria-live="polite" className={correct ? 'gap-3 border-good' : 'gap-3 border-bad'}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name={correct ? 'check-circle' : 'cancel'} tone={tone} />
        <Text variant="heading" tone={tone} className="grow">
          {correct ? 'Correct' : 'Wrong'}
        </Text>
        {correct && (
          <Appear spring="cheer">
            <StatusPill
              tone={xp > 0 ? 'accent' : 'muted'}
              label={xp > 0 ? `+${xp} XP` : 'Already paid today'}
            />
          </Appear>
        )}
      </View>
      {given !== '' && remark && <Text tone="warn">{remark}</Text>}
      {question.kind === 'typeCommand' && (
        <>
          <Section title="Right answer">
            <CodeBlock code={best!} />
          </Section>
          {others.length > 0 && (
            <Section title="Also right">
              {others.slice(0, MOST_OTHER_ANSWERS).map((other) => (
                <CodeBlock key={other} code={other} />
              ))}
            </Section>
          )}
        </>
      )}
      <Text>{question.explanation}</Text>
      <Button
        icon="menu-book"
        label={`Read about ${question.commandId}`}
        onPress={() => openCommand(question.commandId)}
      />
    </Panel>
  );
}
