import { createDipoleDraft } from '../../../test/support/testStores';
import { applyProjectChanges, createProjectFromDraft, createUniqueName } from './projectLifecycle';

test.each([
  ['  Two\nlines ', 'Two lines'],
  ['   ', 'Untitled antenna'],
  ['a'.repeat(70), 'a'.repeat(60)],
  [`${'a'.repeat(59)}📡`, 'a'.repeat(59)],
])('the name %j is stored as %j', (name, expectedName) => {
  expect(createProjectFromDraft(createDipoleDraft({ name })).name).toBe(expectedName);
});

test('a unique name skips the names that exist', () => {
  expect(createUniqueName('Yagi', ' copy', ['Yagi copy', 'Yagi copy 2'])).toBe('Yagi copy 3');
});

test('a unique name keeps its suffix within 60 characters', () => {
  expect(createUniqueName('a'.repeat(60), ' copy', [])).toBe(`${'a'.repeat(55)} copy`);
});

test('updatedAt increases when the clock is behind it', () => {
  const updatedAt = '2999-01-01T00:00:00.000Z';
  const project = { ...createProjectFromDraft(createDipoleDraft()), updatedAt };
  expect(applyProjectChanges(project, {}).updatedAt).toBe('2999-01-01T00:00:00.001Z');
});
