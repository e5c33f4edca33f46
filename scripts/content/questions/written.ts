// content/questions/COMMAND.yaml: the questions that cannot be derived from an entry.
import { z } from 'zod';

import { lazy } from '@/lib/lazy';

import { readSources } from '../sources';
import type { Draft } from './draft';

const text = z.string().min(1);

const common = {
  /** Unique in its file. Saved progress refers to it, so it never changes. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  difficulty: z.enum(['normal', 'hard']).default('hard'),
  code: text,
  answer: text,
  wrong: z.array(text).length(3),
  explanation: text,
};

const writtenQuestion = z
  .discriminatedUnion('type', [
    /** `answer` is what bash prints, without the last line break. A test runs the code. */
    z.strictObject({ type: z.literal('prints'), ...common }),
    /** `goal` finishes the sentence "This is meant to ...". */
    z.strictObject({ type: z.literal('mistake'), goal: text, ...common }),
  ])
  .refine(({ answer, wrong }) => new Set([answer, ...wrong]).size === 4, 'the four choices must differ');

export const writtenSources = lazy(() => readSources('content/questions', z.array(writtenQuestion)));

export function writtenQuestions(command: string): Draft[] {
  const questions = writtenSources().find(({ slug }) => slug === command)?.data ?? [];
  return questions.map((question) => ({
    name: question.id,
    hard: question.difficulty === 'hard',
    prompt: question.type === 'prints' ? 'What does this print?' : `This is meant to ${question.goal}. What is wrong?`,
    code: question.code,
    answers: [question.answer],
    wrong: question.wrong,
    choicesAreCode: question.type === 'prints',
    explanation: question.explanation,
  }));
}
