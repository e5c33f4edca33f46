// try.ts ID shows a scenario as a solver sees it. With an answer, or --solution, it runs and grades that.
// With --run COMMAND it only runs the command on the visible files, as the scenario's terminal would.
import { type Effects, effectsOf } from '@/lib/weekly/grading/effects';
import { gradeScenario } from '@/lib/weekly/grading/grade';
import { runTrial } from '@/lib/weekly/grading/trial';
import { weekOfScenario } from '@/lib/weekly/weeks';

import { buildVariants, compileWeek, readWeek } from './compile';

const TOUR = `find . -mindepth 1 -printf '%M %u:%g %8s %TF %p %l\\n' | sort -k5
find . -type f -size -64 -print0 | sort -z | xargs -0r grep -IlZ . | head -z -n 8 | xargs -0r head -v -n 6`;

function print({ printed, errors, stopped, changes, unlistedChanges }: Effects) {
  const listed = changes.map(
    ({ verb, subject, detail }) => `[${verb}] ${subject}${detail.replace(/^(?=.)|\n/g, '\n    ')}`,
  );
  const unlisted = unlistedChanges > 0 && `and ${unlistedChanges} more changes`;
  console.log([printed, errors, stopped, ...listed, unlisted].filter(Boolean).join('\n'));
}

function main([id = '', answer, command = '']: string[]) {
  const source = readWeek(weekOfScenario(id));
  const { scenarios } = compileWeek(source);
  const at = scenarios.findIndex((scenario) => scenario.id === id);
  const [scenario, written] = [scenarios[at], source.data.scenarios[at]];
  if (!scenario || !written) throw new Error(`There is no scenario ${id}.`);
  const variants = scenario.check && buildVariants(id, written);

  if (answer === undefined) {
    console.log(`${scenario.title} (${scenario.maxMarks} marks)\n\n${scenario.task}\n`);
    if (!variants) return console.log('This scenario has no machine: the answer is matched.');
    process.stdout.write(
      runTrial(variants[0], {}, variants[0].boot ? `${TOUR}\nps -ef` : TOUR).stdout,
      'latin1',
    );
  } else if (answer === '--run' && variants) {
    const { stdout, stderr } = runTrial(variants[0], {}, command);
    process.stdout.write(stdout + stderr, 'latin1');
  } else {
    const { fault, visible } = gradeScenario(
      scenario,
      answer === '--solution' ? scenario.solution : answer,
      variants,
    );
    if (visible) print(effectsOf(visible.answer));
    if (visible?.answer.inspected) process.stdout.write(`[inspected]\n${visible.answer.inspected}`, 'latin1');
    console.log(fault ? `WRONG: ${fault}` : 'RIGHT');
  }
}

main(process.argv.slice(2));
