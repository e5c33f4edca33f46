// content/questions/COMMAND.yaml: the questions that cannot be derived from an entry.
import { z } from 'zod';

import { lazy } from '@/lib/lazy';

import type { CommandSource } from '../command-schema';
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

/** A line too involved for the entry's examples. Questions are derived from it as they are from those. */
const task = z.strictObject({
  type: z.literal('task'),
  explain: text,
  code: text,
  also: z.array(text).default([]),
});

export const writtenSources = lazy(() =>
  readSources('content/questions', z.array(z.discriminatedUnion('type', [writtenQuestion, task]))),
);

const writtenFor = (command: string) => writtenSources().find(({ slug }) => slug === command)?.data ?? [];

export function withTasks(entry: CommandSource): CommandSource {
  const tasks = writtenFor(entry.name).filter((each) => each.type === 'task');
  return {
    ...entry,
    examples: [...entry.examples, ...tasks.map((each) => ({ ...each, destructive: false }))],
  };
}

export function writtenQuestions(command: string): Draft[] {
  const questions = writtenFor(command).filter((each) => each.type !== 'task');
  return questions.map((question) => ({
    name: question.id,
    hard: question.difficulty === 'hard',
    prompt:
      question.type === 'prints'
        ? 'What does this print?'
        : `This is meant to ${question.goal}. What is wrong?`,
    code: question.code,
    answers: [question.answer],
    wrong: question.wrong,
    choicesAreCode: question.type === 'prints',
    explanation: question.explanation,
  }));
}
