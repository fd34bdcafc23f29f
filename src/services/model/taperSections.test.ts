import { getWireSections } from './taperSections';

const SECTIONS = [
  { lengthM: 2, radiusMm: 15 },
  { lengthM: 1, radiusMm: 12 },
  { lengthM: 0.5, radiusMm: 10 },
];

function listSections(lengthM, origin) {
  const taperSections = origin && { origin, refinesEachSection: true, sections: SECTIONS };
  const wire = { x1: 0, y1: 0, z1: 0, x2: lengthM, y2: 0, z2: 0, radiusMm: 15, taperSections };
  return getWireSections(wire).map(({ startM, endM, radiusMm }) => `${startM}-${endM}:${radiusMm}`);
}

test('a plain wire is one section', () => {
  expect(listSections(10)).toEqual(['0-10:15']);
});

test('the last section extends to the end of the wire whatever its length', () => {
  expect(listSections(10, 'end1')).toEqual(['0-2:15', '2-3:12', '3-10:10']);
});

test('a symmetric taper has one centre section and the others on each side', () => {
  expect(listSections(10, 'center')).toEqual(['0-3:10', '3-4:12', '4-6:15', '6-7:12', '7-10:10']);
});

test('a short wire truncates the sections', () => {
  expect(listSections(3, 'center')).toEqual(['0-0.5:12', '0.5-2.5:15', '2.5-3:12']);
});

test('a wire that ends at a step has no empty section', () => {
  expect(listSections(3, 'end1')).toEqual(['0-2:15', '2-3:12']);
});
