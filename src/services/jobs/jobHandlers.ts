import { solveModel } from '../solver/solveModel';

/** The synchronous functions that run on the solver thread: `(input, control) => output`. */
export const JOB_HANDLERS = { solveModel };
