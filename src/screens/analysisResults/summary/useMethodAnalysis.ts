import { useEffect, useState } from 'react';
import { requestAnalysis } from '../../../services/jobs/solverRequests';
import type { Model, SolverMethod } from '../../../services/model/types';
import type { CutAnalysis } from '../../../services/solver/resultTypes';
import { useStores } from '../../../services/stores/storesContext';

type MethodAnalysisState =
  | { status: 'running' }
  | { status: 'completed'; analysis: CutAnalysis }
  | { status: 'failed'; error: unknown };

/** Solves `model` with solverMethod without saving anything. Unmounting cancels the run. */
export function useMethodAnalysis(
  { geometry, environment }: Model,
  solverMethod: SolverMethod,
): MethodAnalysisState {
  const { solver } = useStores().services;
  const [state, setState] = useState<MethodAnalysisState>({ status: 'running' });
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const model = { geometry, environment: { ...environment, solverMethod } };
    requestAnalysis(solver, model, signal, { patternDetail: 'cuts' }).then(
      analysis => setState({ status: 'completed', analysis }),
      error => {
        if (!signal.aborted) setState({ status: 'failed', error });
      },
    );
    return () => abortController.abort();
  }, [solver, geometry, environment, solverMethod]);
  return state;
}
