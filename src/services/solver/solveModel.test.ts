import { catchError } from '../../../test/support/maaFiles';
import {
  buildDipoleRow,
  buildIdealModel,
  importReferenceModel,
} from '../../../test/support/solverModels';
import { getSweepFrequencies } from '../rf/sweepRange';
import { JobCancelledError, NO_OP_CONTROL } from './jobControl';
import { solveModel } from './solveModel';

const YAGI = importReferenceModel('yagi-3-element-at-12m');
const ANALYSIS_INPUT = { ...YAGI, frequenciesMHz: [14.1], patternDetail: 'sphere' };
const SWEEP_INPUT = {
  ...YAGI,
  frequenciesMHz: getSweepFrequencies({ startMHz: 13.5, stopMHz: 15, pointCount: 31 }),
  patternDetail: 'cuts',
};

function collectProgress(input) {
  const reports = [];
  solveModel(input, { ...NO_OP_CONTROL, reportProgress: report => reports.push(report) });
  return reports;
}

test('one frequency gives an analysis at that frequency', () => {
  expect(solveModel(ANALYSIS_INPUT, NO_OP_CONTROL)).toMatchObject({
    type: 'analysis',
    analysis: { frequencyMHz: 14.1 },
  });
});

test('a sweep keeps the requested order and repeats', () => {
  const frequenciesMHz = [14.5, 14, 14.5, 13];
  const { points } = solveModel({ ...SWEEP_INPUT, frequenciesMHz }, NO_OP_CONTROL);
  expect(points.map(point => point.frequencyMHz)).toEqual(frequenciesMHz);
});

test('a sweep of one repeated frequency equals the analysis', () => {
  const { zR, gainDbi } = solveModel(ANALYSIS_INPUT, NO_OP_CONTROL).analysis;
  const { points } = solveModel({ ...SWEEP_INPUT, frequenciesMHz: [14.1, 14.1] }, NO_OP_CONTROL);
  expect(points[1]).toMatchObject({ zR, gainDbi });
});

test('a sweep without a pattern has no gain', () => {
  const { points } = solveModel({ ...SWEEP_INPUT, patternDetail: 'none' }, NO_OP_CONTROL);
  expect(points[7]).toMatchObject({ gainDbi: null, fbDb: null });
});

test('a sweep that starts below the frequency range is refused', () => {
  const input = { ...SWEEP_INPUT, frequenciesMHz: [0.001, 14] };
  expect(catchError(() => solveModel(input, NO_OP_CONTROL)).failure.errors).toEqual([
    { code: 'frequencyOutOfRange', frequencyMHz: 0.001 },
  ]);
});

test('a sweep is refused when its highest frequency needs too many segments', () => {
  const model = buildIdealModel([buildDipoleRow(20)], { frequencyMHz: 7 });
  const input = { ...model, frequenciesMHz: [7, 3000], patternDetail: 'none' };
  expect(catchError(() => solveModel(input, NO_OP_CONTROL)).failure.errors).toMatchObject([
    { code: 'tooManySegments' },
  ]);
});

describe.each([
  ['an analysis', ANALYSIS_INPUT],
  ['a sweep', SWEEP_INPUT],
])('%s', (_, input) => {
  test('reports progress that rises from 0 toward 1', () => {
    const fractions = collectProgress(input).map(report => report.fraction);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, expect.closeTo(1, 1)]);
  });

  test('stops at the first poll after a cancellation', () => {
    let pollCount = 0;
    const control = { ...NO_OP_CONTROL, isCancelled: () => ++pollCount >= 60 };
    expect(() => solveModel(input, control)).toThrow(JobCancelledError);
    expect(pollCount).toBe(60);
  });
});

test('an analysis reports its impedance before its pattern is complete', () => {
  const { zR, zX, swr } = solveModel(ANALYSIS_INPUT, NO_OP_CONTROL).analysis;
  expect(collectProgress(ANALYSIS_INPUT).at(-1).impedance).toEqual({ zR, zX, swr });
});

test('a sweep reports its points so far in order of frequency', () => {
  const { sweepPoints } = collectProgress(SWEEP_INPUT).find(
    report => report.sweepPoints?.length === 4,
  );
  const frequenciesMHz = sweepPoints.map(point => point.frequencyMHz);
  expect(frequenciesMHz).toEqual([...frequenciesMHz].sort((first, second) => first - second));
});
