import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CodeBlock } from '@/components/ui/Code';
import { CommandField } from '@/components/ui/CommandField';
import { Page } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnswerText } from '@/hooks/weekly/use-attempt';
import { answerProblem, readAnswer } from '@/lib/weekly/grading/answer';
import { type Effects, effectsOf } from '@/lib/weekly/grading/effects';
import { previewAnswer, sendingProblem } from '@/lib/weekly/grading/grade';
import { isRun, type Scenario } from '@/lib/weekly/types';
import { haptics } from '@/platform/haptics';
import { saveDraft } from '@/store/weekly';

import { EffectsView } from './EffectsView';
import { Prose } from './Prose';

const HOW_IT_IS_RUN =
  'It runs on a fresh copy of the machine, and on hidden copies with other data, so let it work out the names and numbers itself.';
const HOW_IT_IS_MATCHED =
  'This one has no machine. Your command is compared with the right ones, in any flag order.';

/** About how many characters fit on a line of the field on a small phone. */
const FIELD_COLUMNS = 30;
const MAX_FIELD_ROWS = 8;

const rowsFor = (text: string) =>
  Math.min(
    MAX_FIELD_ROWS,
    text.split('\n').reduce((rows, line) => rows + 1 + Math.floor(line.length / FIELD_COLUMNS), 0),
  );

type Props = {
  scenario: Scenario;
  /** Above the task. */
  standing: ReactNode;
  /** Under the answer field. */
  receipt?: ReactNode;
  sendLabel: string;
  canSend?: boolean;
  /** Gets only answers that bash can read. */
  onSend: (answer: string) => void;
  children: ReactNode;
};

/** The task, the answer field and its buttons, for marks and for practice alike. */
export function TaskForm({
  scenario,
  standing,
  receipt,
  sendLabel,
  canSend = true,
  onSend,
  children,
}: Props) {
  const text = useAnswerText(scenario.id);
  const [refusal, setRefusal] = useState<{ text: string; problem: string }>();
  const [preview, setPreview] = useState<Effects>();
  const page = useRef<ScrollView>(null);
  const answerTop = useRef(0);
  const showAnswer = () => page.current?.scrollTo({ y: answerTop.current });

  function unless(problem: string | undefined, act: () => void) {
    setPreview(undefined);
    showAnswer();
    if (problem) {
      haptics.failure();
      return setRefusal({ text, problem });
    }
    Keyboard.dismiss();
    act();
  }

  const send = (
    <Button
      kind="primary"
      label={sendLabel}
      disabled={!canSend}
      onPress={() => unless(sendingProblem(scenario, text), () => onSend(text))}
      className="grow"
    />
  );

  return (
    <View className="flex-1">
      <Page ref={page}>
        <View className="gap-3">
          {standing}
          <Prose text={scenario.task} />
        </View>
        <View onLayout={({ nativeEvent }) => (answerTop.current = nativeEvent.layout.y - 12)}>
          <Section title="Your answer">
            <CommandField
              label="Your answer"
              placeholder={isRun(scenario) ? 'One line or several' : 'One command'}
              multiline
              numberOfLines={rowsFor(text)}
              value={text}
              onChangeText={(typed) => saveDraft(scenario.id, typed)}
              error={refusal?.text === text ? refusal.problem : null}
            />
            {receipt}
            <Text variant="small" tone="muted">
              {isRun(scenario) ? HOW_IT_IS_RUN : HOW_IT_IS_MATCHED}
            </Text>
          </Section>
        </View>
        {children}
      </Page>
      <View className="border-t border-border bg-panel">
        <View className="w-full max-w-3xl flex-row flex-wrap gap-2 self-center px-4 py-3">
          {isRun(scenario) && (
            <Button
              label="Preview"
              icon="play-arrow"
              onPress={() =>
                unless(answerProblem(scenario, text), () =>
                  setPreview(effectsOf(previewAnswer(scenario, text))),
                )
              }
            />
          )}
          {send}
        </View>
      </View>
      {preview && (
        <Sheet title="On a fresh copy" onClose={() => setPreview(undefined)}>
          <CodeBlock code={readAnswer(scenario, text)} />
          <EffectsView effects={preview} />
          {send}
        </Sheet>
      )}
    </View>
  );
}
