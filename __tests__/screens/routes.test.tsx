// The web build hides phone faults, so every route is also rendered as Android would render it.
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import fs from 'node:fs';
import { AccessibilityInfo } from 'react-native';

import { comparisons } from '@/lib/dictionary/catalog';
import { getQuestion } from '@/lib/quiz/bank';
import { adSlot } from '@/platform/ads';
import { payWeeklyMarks, useProgress } from '@/store/progress';
import { startQuiz, submitAnswer } from '@/store/quiz';
import { changeSettings } from '@/store/settings';

// The router's test kit swaps in Reanimated's mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion = () => true;
// The first render compiles the whole app.
jest.setTimeout(300_000);

async function open(initialUrl) {
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00') });
  renderRouter('./app', { initialUrl });
  await screen.findAllByRole('button');
}

function finishedSession() {
  const sessionId = startQuiz('classic');
  for (const [index, id] of useProgress.getState().active.questionIds.entries()) {
    submitAnswer({
      sessionId,
      index,
      commandId: getQuestion(id).commandId,
      isTyped: false,
      given: 'x',
      correct: index > 2,
    });
  }
  return sessionId;
}

const ROUTES = {
  '(tabs)/index': ['/', 'Next step'],
  '(tabs)/dictionary': ['/dictionary', 'Explain a line'],
  '(tabs)/terminal': ['/terminal', 'Ready'],
  '(tabs)/weekly': ['/weekly', 'Archive'],
  '(tabs)/profile': ['/profile', 'Badges'],
  'command/[id]': ['/command/git', 'Subcommands'],
  'compare/index': ['/compare', 'Compare commands'],
  'compare/[id]': [() => `/compare/${comparisons()[0].id}`, 'Pick it when'],
  explain: ['/explain?line=ls%20-l', '-l'],
  'results/[id]': [() => `/results/${finishedSession()}`, 'Your answers'],
  history: ['/history', 'Personal bests'],
  'quiz/[id]': [() => `/quiz/${startQuiz('classic')}`, 'Check'],
  practice: ['/practice', 'My mistakes'],
  review: ['/review', 'Nothing to review'],
  'levels/index': ['/levels', 'The ladder'],
  'levels/[level]': ['/levels/Novice', 'Novice path'],
  settings: ['/settings', 'Scrollback'],
  packages: ['/packages', 'zsh'],
  'weekly/archive': ['/weekly/archive', 'Archive'],
  'weekly/[id]': ['/weekly/2027-W01-1', 'Hints'],
  'weekly/practice/[id]': ['/weekly/practice/2026-W50-1', 'Hints'],
  pro: ['/pro', 'Get Pro'],
  about: ['/about', 'Licences'],
  '+not-found': ['/nowhere', 'There is no such page'],
};

test.each(Object.entries(ROUTES))('%s renders', async (_, [address, text]) => {
  await act(() => useProgress.hydrated);
  await open(typeof address === 'string' ? address : address());
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

test('every route is listed here, and has its own error boundary', () => {
  const routes = fs.readdirSync('app', { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(routes.map((file) => file.replace('.tsx', '')).sort()).toEqual(Object.keys(ROUTES).sort());
  expect(
    routes.filter((file) => !fs.readFileSync(`app/${file}`, 'utf8').includes('as ErrorBoundary')),
  ).toEqual([]);
});

test('a screen that throws offers a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(require('@/lib/progress/charts'), 'describePace').mockImplementation(() => {
    throw new Error('A fault');
  });
  await open('/levels');
  expect(screen.getByText('This screen stopped working')).toBeTruthy();
  fireEvent.press(screen.getByText('Go to Learn'));
  expect(await screen.findByText('Next step')).toBeTruthy();
  for (const spy of [quiet, fault]) spy.mockRestore();
});

test('a level-up is read out by a screen reader', async () => {
  await open('/');
  act(() => payWeeklyMarks('a-large-one', 500));
  expect(screen.getByText('You reached Novice')).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Level up. You reached Novice.']]);
});

describe('an ad that is ready', () => {
  test.each([
    ['shows on Results', () => `/results/${finishedSession()}`, false, 1],
    ['does not show to Pro', () => `/results/${finishedSession()}`, true, 0],
    ['does not show in the terminal', () => '/terminal', false, 0],
  ])('%s', async (_, address, proUnlocked, count) => {
    jest.spyOn(adSlot, 'load').mockResolvedValue({ state: 'ready', text: 'An ad' });
    changeSettings({ proUnlocked });
    await open(address());
    await act(async () => {});
    expect(screen.queryAllByText('An ad')).toHaveLength(count);
  });
});
