import type { Question } from '@/lib/quiz/bank';

/** Whether a question's answers are shown as commands, and not as prose. */
export const hasCodeAnswers = (question: Question) =>
  question.kind === 'typeCommand' || question.choicesAreCode;
