// A learner driven through lib's rules, with no store or screen.
import { historyFormat, progressFormat } from '@/lib/progress/records';
import { dropRolledUp, rollUp } from '@/lib/progress/roll-up';
import { answerQuestion, startSession } from '@/lib/quiz/session';

export const newLearner = (progress = {}) => ({
  progress: { ...progressFormat.initial, ...progress },
  history: historyFormat.initial,
});

export const apply = (learner, rule, ...args) => ({ ...learner, progress: rule(learner, ...args) });

export const start = (learner, mode, questionIds, date) =>
  apply(learner, startSession, { mode, questionIds }, new Date(`${date}T12:00`));

/** A question's id here is "COMMAND/anything". */
export function answer(learner, correct, date) {
  const { id, answers, questionIds } = learner.progress.active;
  const index = answers.length;
  const commandId = questionIds[index].split('/')[0];
  return apply(
    learner,
    answerQuestion,
    { sessionId: id, index, commandId, isTyped: false, given: 'x', correct },
    date,
  );
}

/** Starts a quiz and gives `results` as its answers. */
export function play(learner, mode, results, date, questionIds = results.map((_, index) => `c${index}/q`)) {
  return results.reduce(
    (now, correct) => answer(now, correct, date),
    start(learner, mode, questionIds, date),
  );
}

export function rolledUpOn(learner, date) {
  const history = rollUp(learner, date);
  return { history, progress: dropRolledUp(learner.progress, history, date) };
}

export const right = (count) => Array(count).fill(true);
