import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/Code';
import { CommandField } from '@/components/ui/CommandField';
import { Page, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/lib/progress/records';
import type { Question } from '@/lib/quiz/bank';
import { markAnswer } from '@/lib/quiz/marking';
import { choicesInOrder } from '@/lib/quiz/plans';
import { titleOf } from '@/lib/quiz/session';
import { haptics } from '@/platform/haptics';
import { submitAnswer } from '@/store/quiz';

import { ChoiceList } from './ChoiceList';
import { Feedback } from './Feedback';
import { StepMarks } from './StepMarks';

/** Next takes the place of Check, so the second half of a double tap would skip the feedback. */
const NEXT_DELAY_MS = 350;

type Props = { session: Session; index: number; question: Question; onNext: () => void };

export function QuestionScreen({ session, index, question, onNext }: Props) {
  const answer = session.answers[index];
  const isTyped = question.kind === 'typeCommand';
  const total = session.questionIds.length;
  const choices = useMemo(() => choicesInOrder(question, session), [question, session]);
  const page = useRef<ScrollView>(null);
  const [given, setGiven] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const [canGoOn, setCanGoOn] = useState(false);

  useEffect(() => {
    if (!answer) return;
    const timer = setTimeout(() => setCanGoOn(true), NEXT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [answer]);

  function submit(text: string, correct: boolean) {
    submitAnswer({
      sessionId: session.id,
      index,
      commandId: question.commandId,
      isTyped,
      given: text,
      correct,
    });
    Keyboard.dismiss();
    haptics[correct ? 'success' : 'failure']();
  }

  function check() {
    const { verdict, remark } = markAnswer(question, given);
    if (verdict === 'invalid') setRefusal(remark);
    else submit(given, verdict === 'right');
  }

  const footer = answer ? (
    <Button
      kind="primary"
      label={index + 1 < total ? 'Next' : 'See results'}
      disabled={!canGoOn}
      onPress={onNext}
    />
  ) : (
    <>
      {isTyped && (
        <CommandField
          label="Your command"
          placeholder="Type the command"
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={given}
          error={refusal}
          onSubmitEditing={check}
          onChangeText={(text) => {
            setGiven(text);
            setRefusal(null);
          }}
        />
      )}
      <View className="flex-row gap-2">
        {isTyped && <Button kind="quiet" label="I don't know" onPress={() => submit('', false)} />}
        <Button
          kind="primary"
          label="Check"
          className="flex-1"
          disabled={!isTyped && given === ''}
          onPress={check}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={titleOf(session)}
      actions={
        <Text tone="muted" weight="medium" className="px-3" aria-label={`Question ${index + 1} of ${total}`}>
          {index + 1} / {total}
        </Text>
      }
      footer={footer}
    >
      <Page ref={page} className="gap-4">
        <StepMarks session={session} index={index} />
        <Section
          title={isTyped ? 'Type the command' : 'Choose one'}
          aside={question.difficulty === 'hard' ? 'Hard' : undefined}
        >
          <Text variant="heading" weight="medium">
            {question.prompt}
          </Text>
          {question.code !== undefined && <CodeBlock code={question.code} />}
        </Section>
        {!isTyped && (
          <ChoiceList
            question={question}
            choices={choices}
            picked={given}
            isMarked={!!answer}
            onPick={setGiven}
          />
        )}
        {isTyped && !!answer?.given && (
          <Section title="You typed">
            <CodeBlock code={answer.given} />
          </Section>
        )}
        {answer && (
          <View onLayout={() => page.current?.scrollToEnd()}>
            <Feedback question={question} answer={answer} />
          </View>
        )}
      </Page>
    </Screen>
  );
}
