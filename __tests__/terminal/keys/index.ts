import { completion } from './completion';
import { editing } from './editing';
import { history } from './history';
import { jobs } from './jobs';

export const scripts = { editing, history, completion, jobs };
