import { describe } from '@jest/globals';

import { testAgainstBash } from '../oracle';

import { FILES, TOPICS } from './cases';

describe.each(TOPICS)('$topic, as in real bash', ({ scripts }) => testAgainstBash(scripts, { files: FILES }));
