import { createFormModel } from '../../../test/support/templateModels';
import { changeEnvironment } from '../../../test/support/tuningModels';
import { rescaleModel } from '../model/edits/transforms';
import { getWireLengthM } from '../model/wireGeometry';
import { createBuildSheet } from './buildSheet';

function editFirstItem(model, listName, changes) {
  const [firstItem, ...otherItems] = model.geometry[listName];
  const geometry = { ...model.geometry, [listName]: [{ ...firstItem, ...changes }, ...otherItems] };
  return { ...model, geometry };
}

function listAdditionsMm(model) {
  return createBuildSheet(model).cutItems.map(
    ({ count, lengthM }, index) =>
      1000 * (count * lengthM - getWireLengthM(model.geometry.wires[index])),
  );
}

// G3SEK gives 3.47 mm for an element that is insulated in a 1 inch boom at 144 MHz.
describe('boom correction', () => {
  const boom = { boomDiameterMm: 25.4, boomMounting: 'insulatedThrough' };
  const yagi = createFormModel('yagi-3-element', { frequencyMHz: 144, ...boom });
  const editedYagi = editFirstItem(yagi, 'wires', { y1: -0.52, y2: 0.52 });
  const expectedAdditionsMm = Array(3).fill(expect.closeTo(3.47));

  test('is added to each element', () => {
    expect(listAdditionsMm(yagi)).toEqual(expectedAdditionsMm);
  });

  test('remains after a manual edit', () => {
    expect(listAdditionsMm(editedYagi)).toEqual(expectedAdditionsMm);
  });

  test('is in the drawing after a manual edit', () => {
    expect(createBuildSheet(editedYagi).drawing.dimensions[0].value).toBeCloseTo(1.04347, 5);
  });

  test('is unchanged by an analysis on another band', () => {
    expect(listAdditionsMm(changeEnvironment(yagi, { frequencyMHz: 432 }))).toEqual(
      expectedAdditionsMm,
    );
  });

  test('follows a rescale to another band', () => {
    const lowBandYagi = createFormModel('yagi-3-element', { frequencyMHz: 50, ...boom });
    const model = rescaleModel(lowBandYagi, 144, { scalesRadii: false, scalesHeight: false });
    expect(listAdditionsMm({ ...lowBandYagi, ...model })).toEqual(expectedAdditionsMm);
  });
});

test('a magnetic loop stays one round piece when its capacitor is edited', () => {
  const model = editFirstItem(createFormModel('magnetic-loop'), 'loads', { c: 40 });
  expect(createBuildSheet(model).cutItems).toMatchObject([{ count: 1, isCurved: true }]);
});

test('a segment count changes nothing on the sheet', () => {
  const model = createFormModel('j-pole');
  expect(createBuildSheet(editFirstItem(model, 'wires', { segments: 30 }))).toEqual(
    createBuildSheet(model),
  );
});

test('the earth loss of an edited vertical is not listed as a resistor to fit', () => {
  const model = editFirstItem(createFormModel('ground-mounted-vertical'), 'wires', { z2: 10 });
  expect(createBuildSheet(model).loadParts).toEqual([]);
});
