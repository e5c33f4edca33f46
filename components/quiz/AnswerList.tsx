import { View } from 'react-native';

import { openCommand } from '@/components/dictionary/links';
import { Code } from '@/components/ui/Code';
import { Icon } from '@/components/ui/Icon';
import { Row, RowFrame, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/lib/progress/records';
import { getQuestion } from '@/lib/quiz/bank';

import { hasCodeAnswers } from './answers';

function AnswerLine({ questionId, answer }: { questionId: string; answer: Session['answers'][number] }) {
  const question = getQuestion(questionId);
  const verdict = answer.correct ? 'Correct' : 'Wrong';
  if (!question) return <Row title={verdict} detail="An update has since removed this question." />;

  const tone = answer.correct ? 'good' : 'bad';
  return (
    <RowFrame onPress={() => openCommand(question.commandId)} className="items-start py-3">
      <Icon name={answer.correct ? 'check-circle' : 'cancel'} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="small">{question.prompt}</Text>
        {question.code !== undefined && <Code code={question.code} />}
        <Text variant="label" tone={tone}>
          {answer.correct ? verdict : `${verdict}. The answer is`}
        </Text>
        {hasCodeAnswers(question) ? (
          <Code code={question.answers[0]!} />
        ) : (
          <Text weight="medium">{question.answers[0]}</Text>
        )}
        {!answer.correct && answer.given !== '' && (
          <Text variant="small" tone="muted">
            You said: {answer.given}
          </Text>
        )}
      </View>
    </RowFrame>
  );
}

/** Each answered question, with its right answer. A line opens the command's entry. */
export function AnswerList({ session }: { session: Session }) {
  return (
    <RowGroup>
      {session.answers.map((answer, index) => (
        <AnswerLine key={index} questionId={session.questionIds[index]!} answer={answer} />
      ))}
    </RowGroup>
  );
}
