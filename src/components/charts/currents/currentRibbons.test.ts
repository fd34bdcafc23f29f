import { createFormModel } from '../../../../test/support/templateModels';
import { getWavelengthM } from '../../../services/model/wavelength';
import { getWireLengthM } from '../../../services/model/wireGeometry';
import { analyzeModel } from '../../../services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../../services/solver/jobControl';
import { createCurrentRibbons } from './currentRibbons';

function createOrdinates(templateId) {
  const { currents, frequencyMHz } = analyzeModel(
    createFormModel(templateId, {}),
    'none',
    NO_OP_CONTROL,
  );
  return createCurrentRibbons(currents, getWavelengthM(frequencyMHz))[0].ordinates;
}

test('the ribbon of a dipole falls to zero at both free ends', () => {
  const heightsM = createOrdinates('half-wave-dipole').map(getWireLengthM);
  expect(Math.max(heightsM[0], heightsM.at(-1))).toBeLessThan(0.03 * Math.max(...heightsM));
});

test('the ribbon of a quarter-wave vertical is widest at the ground', () => {
  const heightsM = createOrdinates('ground-mounted-vertical').map(getWireLengthM);
  expect(heightsM[0]).toBeGreaterThan(0.98 * Math.max(...heightsM));
});

test('the ribbon of a vertical wire extends horizontally', () => {
  const risesM = createOrdinates('ground-mounted-vertical').map(({ z1, z2 }) => z2 - z1);
  expect(new Set(risesM)).toEqual(new Set([0]));
});
