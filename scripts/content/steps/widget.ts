import config from '@/app.config';
import { inDayOrder } from '@/lib/dictionary/command-of-the-day';

import { commandSources } from '../sources';
import type { Step } from '../step';

/** The list that the home screen widget indexes by day. */
export default {
  inputs: ['content/commands', 'app.config.ts', 'lib/dictionary/command-of-the-day.ts', 'lib/random.ts'],
  build: () => ({
    'widget-commands.json': inDayOrder(commandSources()).map(({ data: { name, syntax } }) => ({
      name,
      syntax,
      link: `${config.scheme}://command/${encodeURIComponent(name)}`,
    })),
  }),
} satisfies Step;
