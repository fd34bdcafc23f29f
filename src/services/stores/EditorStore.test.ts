import { autorun } from 'mobx';
import { buildHelixRows, buildModel, buildSource } from '../../../test/support/editorModels';
import { createDipoleDraft, launchStores } from '../../../test/support/testStores';
import { replaceWire, updateEnvironment } from '../model/edits/itemEdits';
import { EditorStore } from './EditorStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openHelix(wireCount, options) {
  const { openProjectStore } = await launchStores();
  await openProjectStore.createProject(
    createDipoleDraft(buildModel(buildHelixRows(wireCount), options)),
  );
  return new EditorStore(openProjectStore);
}

test('a large model is validated once per pause in typing, not once per keystroke', async () => {
  const { modelStore } = await openHelix(500);
  const segmentCounts = [];
  autorun(() => segmentCounts.push(modelStore.validation.segmentCount));

  for (const segments of [2, 20, 201]) {
    modelStore.applyFieldEdit('Edited', model =>
      replaceWire(model, 0, { ...model.geometry.wires[0], segments }),
    );
  }
  await jest.runAllTimersAsync();

  expect(segmentCounts).toEqual([500, 700]);
});

test('a wire beyond the limit is refused with a notice', async () => {
  const editor = await openHelix(2000);
  editor.addItem('wire');
  expect(editor.modelStore.project.geometry.wires).toHaveLength(2000);
  expect(editor.notice.text).toBe('An antenna can have at most 2000 wires');
});

test('undoing the addition of a wire closes its form', async () => {
  const editor = await openHelix(1);
  editor.addItem('wire');
  editor.undoEdit();
  expect(editor.panel).toBe('tabs');
});

test('a later keystroke withdraws the offer to undo a command', async () => {
  const editor = await openHelix(2);
  editor.deleteItem({ type: 'wire', index: 1 });
  editor.modelStore.applyFieldEdit('Edited', model =>
    updateEnvironment(model, { frequencyMHz: 7 }),
  );
  expect(editor.notice).toBeNull();
});

test('a command that changes nothing does not offer to undo the edit before it', async () => {
  const editor = await openHelix(1);
  editor.addItem('wire');
  editor.applyCommand('The antenna was moved', model => model);
  expect(editor.notice).toBeNull();
});

test('a source that replaces a deleted one goes on the same wire', async () => {
  const editor = await openHelix(3, { sources: [buildSource(2)] });
  editor.deleteItem({ type: 'source', index: 0 });
  editor.addItem('source');
  expect(editor.modelStore.project.geometry.sources).toEqual([buildSource(2)]);
});
