import { computeLengthCorrection } from '../optimization/lengthCorrection';
import { optimizeModel } from '../optimization/optimizeModel';
import { resonateModel } from '../optimization/resonateModel';
import { solveModel } from '../solver/solveModel';

/** The synchronous functions that run on the solver thread: `(input, control) => output`. */
export const JOB_HANDLERS = { solveModel, resonateModel, optimizeModel, computeLengthCorrection };
