import { buildModel, DIPOLE_ROW, STEPPED_DIPOLE_ROW } from '../../../../test/support/editorModels';
import { getWireSections } from '../taperSections';
import { addSection, deleteSection, getTipLengthM, updateSection } from './tubingEdits';

const [PLAIN_WIRE, STEPPED_WIRE] = buildModel([DIPOLE_ROW, STEPPED_DIPOLE_ROW]).geometry.wires;

test('a first step makes the outer quarters thinner', () => {
  expect(getWireSections(addSection(PLAIN_WIRE))).toEqual([
    { startM: 0, endM: 2.5, radiusMm: 0.8 },
    { startM: 2.5, endM: 7.5, radiusMm: 1 },
    { startM: 7.5, endM: 10, radiusMm: 0.8 },
  ]);
});

test('deleting the only step gives a plain wire again', () => {
  expect(deleteSection(addSection(PLAIN_WIRE), 1)).toStrictEqual(PLAIN_WIRE);
});

test('the radius of the wire follows its thickest section', () => {
  expect(updateSection(STEPPED_WIRE, 1, { radiusMm: 12 }).radiusMm).toBe(12);
});

test('the tip length of symmetric tubing is per side', () => {
  expect(getTipLengthM(STEPPED_WIRE)).toBe(1);
});
