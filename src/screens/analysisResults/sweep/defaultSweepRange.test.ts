import { generateFromForm } from '../../../../test/support/templateModels';
import { findSwrBandwidths } from '../../../services/rf/sweepAnalysis';
import { createSweepCurve } from '../../../services/rf/sweepCurve';
import { getSweepFrequencies } from '../../../services/rf/sweepRange';
import { analyzeModel } from '../../../services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../../services/solver/jobControl';
import { solveModel } from '../../../services/solver/solveModel';
import { getDefaultSweepRange } from './defaultSweepRange';

async function runDefaultSweep(templateId, enteredValues) {
  const { draft } = await generateFromForm(templateId, enteredValues);
  const result = analyzeModel(draft, 'none', NO_OP_CONTROL);
  const options = { isStale: false, region: 1, measuredMinimumMHz: null };
  const frequenciesMHz = getSweepFrequencies(
    getDefaultSweepRange({ project: draft, result }, options),
  );
  return solveModel({ ...draft, frequenciesMHz, patternDetail: 'none' }, NO_OP_CONTROL).points;
}

test.each([3.65, 7.1, 14.2])(
  'the default sweep of a magnetic loop for %d MHz resolves its dip',
  async frequencyMHz => {
    const points = await runDefaultSweep('magnetic-loop', { frequencyMHz });
    expect(findSwrBandwidths(points)).toMatchObject([{ isStartOpen: false, isStopOpen: false }]);
    expect(points.filter(point => point.swr < 2).length).toBeGreaterThanOrEqual(3);
  },
);

test('the default sweep of a long Yagi resolves its SWR ripple', async () => {
  const points = await runDefaultSweep('long-yagi', { elementCount: 15 });
  expect(createSweepCurve(points, 50).isResolved).toBe(true);
});

test('the default sweep of a 20 m dipole covers the band', async () => {
  const points = await runDefaultSweep('half-wave-dipole', { frequencyMHz: 14.2 });
  expect(points[0].frequencyMHz).toBeLessThan(14);
  expect(points.at(-1).frequencyMHz).toBeGreaterThan(14.35);
});
