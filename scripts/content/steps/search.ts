import { buildIndex } from '../search/build-index';
import { synonymSource } from '../search/synonyms';
import { commandSources, readSource } from '../sources';
import type { Step } from '../step';

const SYNONYMS = 'content/synonyms.yaml';

export default {
  inputs: ['content/commands', SYNONYMS, 'lib/dictionary/search'],
  build: () => ({
    'search-index.json': buildIndex(
      commandSources().map((source) => source.data),
      readSource(SYNONYMS, synonymSource).data,
    ),
  }),
} satisfies Step;
