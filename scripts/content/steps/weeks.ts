import fs from 'node:fs';

import { dateKeyOf } from '@/lib/calendar/date-key';
import { packVariants } from '@/lib/weekly/grading/variant';
import { scenarioIdsOf, weekOf } from '@/lib/weekly/weeks';
import { counted } from '@/lib/wording';

import { readSources, type Source } from '../sources';
import type { Step } from '../step';
import { buildVariants, compileWeek, WEEKS_FOLDER } from '../weeks/compile';
import { weekSource, type WeekSource } from '../weeks/schema';

function machinesOf({ slug, data }: Source<WeekSource>): [string, string][] | undefined {
  try {
    return scenarioIdsOf(slug).flatMap((id, at): [string, string][] => {
      const source = data.scenarios[at];
      return source?.check ? [[id, packVariants(buildVariants(id, source))]] : [];
    });
  } catch (error) {
    if (process.env.CONTENT_LENIENT) return undefined;
    throw error;
  }
}

export default {
  inputs: [WEEKS_FOLDER, 'lib/weekly/grading/variant.ts', 'lib/weekly/weeks.ts'],
  build() {
    const built = readSources(WEEKS_FOLDER, weekSource).flatMap((source) => {
      const machines = machinesOf(source);
      return machines ? [{ week: compileWeek(source), machines }] : [];
    });
    return {
      'week-index.json': built.map(({ week: { id, theme } }) => ({ id, theme })),
      'weeks.json': Object.fromEntries(built.map(({ week }) => [week.id, JSON.stringify(week)])),
      'week-machines.json': Object.fromEntries(built.flatMap(({ machines }) => machines)),
    };
  },
  report() {
    const weeks = fs.readdirSync(WEEKS_FOLDER).map((name) => name.replace('.yaml', ''));
    const left = weeks.filter((week) => week > weekOf(dateKeyOf(new Date())));
    return `Weekly tasks: ${counted(left.length, 'week')} left after this one, ending with ${weeks.sort().at(-1)}.`;
  },
} satisfies Step;
