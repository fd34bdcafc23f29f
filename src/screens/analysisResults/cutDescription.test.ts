import { createFormModel } from '../../../test/support/templateModels';
import { findHalfPowerAnglesDeg } from '../../services/rf/patternSampling';
import { convertGainToRadius } from '../../services/rf/patternScale';
import { analyzeModel } from '../../services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../services/solver/jobControl';
import { createUnits, DEFAULT_UNIT_PREFERENCES } from '../../services/units/quantities';
import { describeCut } from './cutDescription';

function analyzeDipole(groundHeightM) {
  const model = createFormModel('half-wave-dipole', { frequencyMHz: 14.2, groundHeightM });
  return analyzeModel(model, 'sphere', NO_OP_CONTROL);
}

test('a dipole in free space is plotted as a figure of eight', () => {
  const { patternAz, gainDbi } = analyzeDipole(null);
  const radii = [0, 90, 180, 270].map(angleDeg =>
    convertGainToRadius(patternAz[angleDeg] - gainDbi),
  );
  expect(radii).toEqual([1, 0, 1, 0].map(radius => expect.closeTo(radius, 1)));
});

test('the guides of a dipole enclose its textbook beamwidth of 78°', () => {
  expect(findHalfPowerAnglesDeg(analyzeDipole(null).patternAz, 0)).toEqual([320, 40]);
});

test('a dipole 0.1 λ high has a labelled azimuth cut below its peak at the zenith', () => {
  const analysis = analyzeDipole(2.11);
  const units = createUnits(DEFAULT_UNIT_PREFERENCES);
  expect(describeCut(analysis, 'elevation', units).peakAngleDeg).toBe(90);
  expect(describeCut(analysis, 'azimuth', units).position).toBe('at 45° elevation');
});
