import { completion } from './completion';
import { editing } from './editing';
import { history } from './history';
import { jobs } from './jobs';
import { programmed } from './programmed';

export const scripts = { editing, history, completion, programmed, jobs };
