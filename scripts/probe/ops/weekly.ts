import { decodeForDisplay } from '@/lib/sandbox/bytes';
import { findScenario } from '@/lib/weekly/catalog';
import { gradeScenario } from '@/lib/weekly/grading/grade';
import { isRun } from '@/lib/weekly/types';

export default ({ scenarioId, answer }: { scenarioId: string; answer: string }) => {
  const scenario = findScenario(scenarioId);
  if (!scenario) throw new Error(`There is no scenario ${scenarioId}.`);
  const { fault, visible } = gradeScenario(scenario, answer);
  return { correct: !fault, output: isRun(scenario) ? decodeForDisplay(visible?.answer.stdout ?? '') : null };
};
