import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LeaveGuard } from '@/components/quiz/LeaveGuard';
import { QuestionScreen } from '@/components/quiz/QuestionScreen';
import { getQuestion } from '@/lib/quiz/bank';
import { useEndedSession, useProgress } from '@/store/progress';

export { ScreenError as ErrorBoundary } from '@/components/frame/ScreenError';

export default function QuizScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const running = useProgress((progress) => (progress.active?.id === id ? progress.active : undefined));
  const ended = useEndedSession(id);
  const session = running ?? ended;
  // The session ends with its last answer, while that answer's feedback is still on screen.
  const [index, setIndex] = useState(session?.answers.length ?? 0);

  if (!session) return <Redirect href="/" />;
  const question = getQuestion(session.questionIds[index] ?? '');
  if (!question || ended?.state === 'abandoned')
    return <Redirect href={{ pathname: '/results/[id]', params: { id } }} />;
  return (
    <>
      <QuestionScreen
        key={index}
        session={session}
        index={index}
        question={question}
        onNext={() => setIndex(index + 1)}
      />
      <LeaveGuard session={session} isRunning={!ended} />
    </>
  );
}
