import { act, screen } from '@testing-library/react-native';
import {
  buildCoil,
  buildModel,
  buildSource,
  DIPOLE_ROW,
  LOOP_ROWS,
  STEPPED_DIPOLE_ROW,
} from '../../../test/support/editorModels';
import { pressControl, renderEditor, typeKeys } from '../../../test/support/editorScreen';
import { restartStores } from '../../../test/support/testStores';

const buildFedModel = (rows, options) =>
  buildModel(rows, { sources: [buildSource(0)], ...options });

async function editFirstWire(model) {
  const editor = await renderEditor(model);
  await pressControl(/^Wire 1: /);
  return { ...editor, getWires: () => editor.getModel().geometry.wires };
}

describe('typing a coordinate', () => {
  test('−5.02 can be entered with the on-screen keys', async () => {
    const { getWires } = await editFirstWire();
    await typeKeys('Y1', '−5.02');
    expect(getWires()[0].y1).toBe(-5.02);
  });

  test('one Undo reverts all the keystrokes', async () => {
    const { getWires } = await editFirstWire();
    await typeKeys('Y2', '4.75');
    await pressControl('Undo');
    expect(getWires()[0].y2).toBe(5.12);
  });

  test('a value on the way does not capture the end of another wire', async () => {
    const { getWires } = await editFirstWire(buildFedModel([DIPOLE_ROW, [0, 6, 0, 0, 6, 3]]));
    await typeKeys('Y2', '6.5');
    expect(getWires()).toMatchObject([{ y2: 6.5 }, { y1: 6 }]);
  });

  test('a joined end follows through a value that gives zero length', async () => {
    const { getWires } = await editFirstWire(buildFedModel(LOOP_ROWS));
    await typeKeys('Y2', '0.5');
    expect(getWires()).toMatchObject([{ y1: 0, y2: 0.5 }, { y1: 0.5 }, {}, { y2: 0 }]);
  });

  test('a zero-length wire is rejected', async () => {
    const { getWires } = await editFirstWire(buildFedModel([DIPOLE_ROW]));
    await typeKeys('Y1', '5');
    expect(screen.getByText('The two ends must differ')).toBeOnTheScreen();
    expect(getWires()[0].y1).toBe(-5);
  });

  test('the rejected value is applied once another field separates the ends', async () => {
    const { getWires } = await editFirstWire(buildFedModel([DIPOLE_ROW]));
    await typeKeys('Y1', '5');
    await typeKeys('Z2', '9');
    expect(getWires()[0]).toMatchObject({ y1: 5, z2: 9 });
  });
});

test('a new length moves only the free end of a joined wire', async () => {
  const { getWires } = await editFirstWire(buildFedModel(LOOP_ROWS.slice(0, 2)));
  await pressControl('Length and direction', 'tab');
  await typeKeys('Length', '0.75');
  expect(getWires()[0]).toMatchObject({ y1: 4.25, y2: 5 });
});

test('Split divides the wire at its centre', async () => {
  const { getWires } = await editFirstWire();
  for (const name of ['More', 'Split in two', 'Split']) await pressControl(name);
  expect(getWires()).toMatchObject([{ y2: 0 }, { y1: 0 }]);
});

test('a typed tube diameter is stored as a radius', async () => {
  const { getWires } = await editFirstWire(buildFedModel([STEPPED_DIPOLE_ROW]));
  await pressControl('Tubing', 'tab');
  await typeKeys('Tube 2 diameter', '15');
  expect(getWires()[0].taperSections.sections[1].radiusMm).toBe(7.5);
});

test('a trap can be added at a distance from end 1', async () => {
  const { getModel } = await renderEditor(buildFedModel([DIPOLE_ROW]));
  await pressControl('Loads', 'tab');
  await pressControl('Add load');
  await pressControl('Parallel (trap)', 'tab');
  await typeKeys('From end 1', '1.5');
  await typeKeys('Capacitance', '60');
  expect(getModel().geometry.loads).toMatchObject([
    { positionPct: 15, topology: 'parallel', c: 60 },
  ]);
});

describe('invalid text', () => {
  test('an invalid segment count leaves the wire automatic', async () => {
    const { getWires } = await editFirstWire();
    await typeKeys('Segments', '9999');
    expect(getWires()[0].segments).toBe(-1);
  });

  test.each(['Done', 'Back'])('%s asks before discarding it', async buttonName => {
    await editFirstWire();
    await typeKeys('X1', '1..');
    await pressControl(buttonName);
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('an invalid frequency disables Calculate', async () => {
    await renderEditor();
    await pressControl('Environment', 'tab');
    await typeKeys('Frequency', '5000');
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  });
});

describe('deleting wire 2 of 4, with a load on it and a source on wire 4', () => {
  const model = buildModel(LOOP_ROWS, { sources: [buildSource(3)], loads: [buildCoil(1)] });

  async function deleteSecondWire() {
    const editor = await renderEditor(model);
    await pressControl(/^Wire 2: /);
    await pressControl('Delete wire');
    return editor;
  }

  test('the load goes and the source stays on its wire', async () => {
    const { getModel } = await deleteSecondWire();
    expect(getModel().geometry).toMatchObject({ sources: [buildSource(2)], loads: [] });
    expect(screen.getByText('Wire 2 was deleted, with 1 load')).toBeOnTheScreen();
  });

  test('Undo restores the wire and the load', async () => {
    const { getModel } = await deleteSecondWire();
    await pressControl('Undo');
    expect(getModel().geometry).toEqual(model.geometry);
  });
});

test.each([
  ['Feed the centre of wire 1', 'Sources', buildModel([DIPOLE_ROW])],
  ['Move to the centre', 'Sources', buildModel([DIPOLE_ROW], { sources: [buildSource(0, 0)] })],
  [
    'Use 1 V',
    'Sources',
    buildModel([DIPOLE_ROW], { sources: [{ ...buildSource(0), voltage: 0 }] }),
  ],
  ['Delete load 1', 'Loads', buildFedModel([DIPOLE_ROW], { loads: [buildCoil(7)] })],
  ['Join these ends', 'Wires', buildFedModel([DIPOLE_ROW, [0, 5.002, 0, 0, 5, -2]])],
  ['Split and join', 'Wires', buildFedModel([DIPOLE_ROW, [0, 2, 0, 0, 2, -2]])],
  ['Delete wire 2', 'Wires', buildFedModel([DIPOLE_ROW, DIPOLE_ROW])],
  ['Use automatic', 'Wires', buildFedModel([[...DIPOLE_ROW, { radiusMm: 20, segments: 200 }]])],
  ['Use auto', 'Wires', buildFedModel([[...DIPOLE_ROW, { segments: 2010 }]])],
])('“%s” on the %s tab leaves no validation result', async (fixTitle, tabName, model) => {
  const { openProjectStore } = await renderEditor(model);
  await pressControl(tabName, 'tab');
  await pressControl(fixTitle);
  expect(openProjectStore.validation).toMatchObject({ errors: [], warnings: [] });
});

test('over 2000 segments, Calculate is disabled and says how many to remove', async () => {
  await renderEditor(buildFedModel([[...DIPOLE_ROW, { segments: 2010 }]]));
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  expect(screen.getByText(/Remove 10 segments/)).toBeOnTheScreen();
});

test('Results opens the saved result without a run', async () => {
  const { calculationStore, openProjectStore, navigation } = await renderEditor();
  await act(() => calculationStore.runAnalysis());
  const savedResult = openProjectStore.result;

  await pressControl('Results');

  expect(navigation.getCurrentRoute().name).toBe('AnalysisResults');
  expect(calculationStore.state.status).toBe('idle');
  expect(openProjectStore.result).toBe(savedResult);
});

test('the notice of the route is shown', async () => {
  await renderEditor({}, { params: { notice: 'Trimmed by 12 mm' } });
  expect(screen.getByText('Trimmed by 12 mm')).toBeOnTheScreen();
});

test('leaving the editor saves the edits at once', async () => {
  const editor = await renderEditor();
  await pressControl('Add wire');
  await pressControl('Back');

  const { projectListStore } = await restartStores(editor);
  const savedProject = await projectListStore.loadProject(editor.getModel().id);
  expect(savedProject.geometry.wires).toHaveLength(2);
});

test('a failed write shows “Could not save”', async () => {
  const { services, openProjectStore } = await renderEditor();
  services.storage.shouldFailWrite = () => true;
  await pressControl('Add wire');
  await act(() => openProjectStore.flushSave());
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});
