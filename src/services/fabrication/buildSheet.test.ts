import { sum } from 'd3-array';
import { importSections } from '../../../test/support/maaFiles';
import { normalizeSpaces } from '../../../test/support/normalizeSpaces';
import { createFormModel } from '../../../test/support/templateModels';
import {
  importReferenceModel,
  removeTemplate,
  scaleLengths,
} from '../../../test/support/tuningModels';
import { getWireLengthM } from '../model/wireGeometry';
import { TEMPLATES } from '../templates/templateRegistry';
import { createUnits } from '../units/quantities';
import { joinFormattedValue } from '../units/quantity';
import { createBuildSheet } from './buildSheet';
import { describeBuildSheet } from './buildSheetText';

function describeModel(model, lengthUnit = 'metric') {
  return describeBuildSheet(createBuildSheet(model), createUnits({ lengthUnit, gainUnit: 'dBi' }));
}

function listCuts(model, lengthUnit) {
  return describeModel(model, lengthUnit).cutItems.map(({ count, length, note }) =>
    normalizeSpaces(`${count} × ${joinFormattedValue(length)} ${note}`).trim(),
  );
}

const formatRow = ({ label, value }) => normalizeSpaces(`${label}: ${joinFormattedValue(value)}`);

function listTableRows(model, title) {
  return describeModel(model)
    .tables.find(table => table.title === title)
    .rows.map(formatRow);
}

/** A 4 m by 6 m rectangle whose wires are in mixed order and directions. Wire 1 is a short side. */
const RECTANGLE_WIRES = [
  '0, -2, 0, 0, 2, 0, 0.001, -1',
  '0, -2, 6, 0, 2, 6, 0.001, -1',
  '0, -2, 0, 0, -2, 6, 0.001, -1',
  '0, 2, 0, 0, 2, 6, 0.001, -1',
];

test('a dipole is two equal pieces that start at the feed point', () => {
  expect(listCuts(importSections())).toEqual(['2 × 5.000 m Starts at the feed point']);
});

test('imperial lengths are in feet and fractional inches', () => {
  expect(listCuts(importSections(), 'imperial')).toEqual([
    '2 × 16′ 4 7/8″ Starts at the feed point',
  ]);
});

test('a fed loop is one piece with its bends measured from the feed point', () => {
  expect(listCuts(importSections({ wires: RECTANGLE_WIRES }))).toEqual([
    '1 × 20.000 m Bend at 2.000, 8.000, 12.000 and 18.000 m from the feed point',
  ]);
});

test('a loop without a source is joined at a corner', () => {
  expect(listCuts(importSections({ wires: RECTANGLE_WIRES, sources: [] }))).toEqual([
    '1 × 20.000 m Bend at 4.000, 10.000 and 14.000 m from one end. Join the two ends',
  ]);
});

test('a straight wire stays one piece where another joins it', () => {
  const wires = [
    '0, 0, 0, 0, 0, 8, 0.001, -1',
    '0, 0, 8, 0, 3, 8, 0.001, -1',
    '0, 0, 8, 0, -5, 8, 0.001, -1',
  ];
  expect(listCuts(importSections({ wires }))).toContain(
    '1 × 8.000 m Connect at 3.000 m from one end',
  );
});

test('stepped tubing is listed by section', () => {
  const model = importSections({
    wires: ['0, -5, 0, 0, 5, 0, -0.001, -1'],
    tail: ['$$$Taper wire set$$$', '1', '-0.001, 0, 3, 0.015, 2, 0.0125, 99999.9, 0.01'],
  });
  expect(listCuts(model)).toEqual([
    '2 × 1.500 m Diameter 20 mm',
    '2 × 2.000 m Diameter 25 mm',
    '2 × 1.500 m Diameter 30 mm. Starts at the feed point',
  ]);
});

test('a trap dipole is cut at its traps', () => {
  const notes = describeModel(removeTemplate(createFormModel('trap-dipole'))).cutItems.map(
    ({ note }) => note,
  );
  expect(notes).toEqual(['Starts at the trap', 'From the feed point to the trap']);
});

test('equal loads are one part', () => {
  expect(listTableRows(createFormModel('trap-dipole'), 'Parts')).toEqual([
    '2 × Trap: 2.802 µH, 44.83 pF',
  ]);
});

test('different loads state their distance from the feed point', () => {
  const model = importSections({ loads: ['w1c, 0, 0, 100, 0', 'w1c3, 0, 4.7, 0, 200'] });
  expect(listTableRows(model, 'Parts')).toEqual([
    '1 × Capacitor at the feed point: 100 pF',
    '1 × Coil, 3.000 m from the feed point: 4.7 µH',
  ]);
});

test('a Moxon has two driven halves, a reflector and two spacers', () => {
  const { cutItems } = createBuildSheet(createFormModel('moxon-rectangle'));
  expect(cutItems.map(({ count, name }) => `${count} ${name}`)).toEqual([
    '2 Driven half',
    '1 Reflector',
    '2 Gap spacer',
  ]);
});

test('an imported Yagi lists its positions along the boom', () => {
  expect(
    listTableRows(importReferenceModel('yagi-3-element-20m'), 'Positions along the boom'),
  ).toEqual(['Reflector: 0.000 m', 'Driven element: 3.190 m', 'Director: 6.870 m']);
});

test('an imported Yagi is drawn with its size and spacings', () => {
  const { dimensions } = createBuildSheet(importReferenceModel('yagi-3-element-20m')).drawing;
  expect(dimensions.map(({ value }) => value.toFixed(2))).toEqual([
    '10.53',
    '6.87',
    '3.19',
    '3.68',
  ]);
});

test('both legs of an off-centre-fed dipole start at the feed point', () => {
  const { cutItems } = describeModel(createFormModel('off-center-fed-dipole'));
  expect(cutItems.map(({ startsAtFeed }) => startsAtFeed)).toEqual([true, true]);
});

test('a 1 m magnetic loop is one piece, as long as the circle that its polygon models', () => {
  const { cutItems } = createBuildSheet(createFormModel('magnetic-loop', { loopDiameterM: 1 }));
  expect(cutItems).toMatchObject([{ count: 1, lengthM: expect.closeTo(Math.PI, 4) }]);
});

test('the total states the wire', () => {
  const model = importSections({ ground: '0, 0, 1, 50, 120, 60, 0' });
  expect(describeModel(model).totals.map(formatRow)).toEqual(['Total, 2 mm bare copper: 10 m']);
});

test('a total of 32′ 9 3/4″ is rounded up to the next inch', () => {
  expect(describeModel(importSections(), 'imperial').totals[0].value.number).toMatch(/^32′\s10″$/);
});

test('a line cannot break between the inches of a mark and their fraction', () => {
  const [{ note }] = describeModel(createFormModel('j-pole'), 'imperial').cutItems;
  expect(note).not.toMatch(/\d \d/);
});

test('a piece gets a new id when its length changes', () => {
  const getId = model => createBuildSheet(model).cutItems[0].id;
  expect(getId(scaleLengths(importSections(), 1.001))).not.toBe(getId(importSections()));
});

const GRID_TEMPLATE_IDS = ['helical', 'cantenna'];
const WIRE_TEMPLATE_IDS = TEMPLATES.map(({ id }) => id).filter(
  id => !GRID_TEMPLATE_IDS.includes(id),
);

test.each(GRID_TEMPLATE_IDS)('an imported %s is one piece of wire and one of sheet', templateId => {
  const { cutItems, sheetNames } = createBuildSheet(removeTemplate(createFormModel(templateId)));
  expect([cutItems.length, sheetNames.length]).toEqual([1, 1]);
});

test.each(WIRE_TEMPLATE_IDS)('the pieces of an imported %s add up to its wires', templateId => {
  const model = removeTemplate(createFormModel(templateId));
  const conductors = createBuildSheet(model).cutItems.filter(({ diameterMm }) => diameterMm > 0);
  expect(sum(conductors, ({ count, lengthM }) => count * lengthM)).toBeCloseTo(
    sum(model.geometry.wires, getWireLengthM),
    5,
  );
});
