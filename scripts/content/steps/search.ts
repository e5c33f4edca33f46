import { buildIndex } from '../search/build-index';
import { counterpartSource, synonymSource } from '../search/synonyms';
import { commandSources, readSource } from '../sources';
import type { Step } from '../step';

const SYNONYMS = 'content/synonyms.yaml';
const COUNTERPARTS = 'content/counterparts.yaml';

export default {
  inputs: ['content/commands', SYNONYMS, COUNTERPARTS, 'lib/dictionary/search'],
  build: () => ({
    'search-index.json': buildIndex(
      commandSources().map((source) => source.data),
      readSource(SYNONYMS, synonymSource).data,
      readSource(COUNTERPARTS, counterpartSource).data,
    ),
  }),
} satisfies Step;
