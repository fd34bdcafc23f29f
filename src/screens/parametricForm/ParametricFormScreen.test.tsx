import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeSolver } from '../../../test/fakes/fakeSolver';
import { renderApp } from '../../../test/support/renderApp';
import { createFormModel } from '../../../test/support/templateModels';

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

function renderDipoleForm(behavior) {
  return renderApp({
    services: { solver: createFakeSolver({ behavior }) },
    route: 'ParametricForm',
    params: { templateId: 'half-wave-dipole' },
  });
}

function renderReopenedMoxon({ name = '20 m Moxon', isEdited = false } = {}) {
  const model = createFormModel('moxon-rectangle');
  const geometry = isEdited
    ? { ...model.geometry, wires: model.geometry.wires.slice(0, 3) }
    : model.geometry;
  return renderApp({
    draft: { ...model, geometry, name, comment: '' },
    route: 'ParametricForm',
    params: { templateId: 'moxon-rectangle', editsOpenProject: true },
  });
}

test('an invalid field disables Generate', async () => {
  await renderDipoleForm();
  await fireEvent.changeText(screen.getByLabelText('Design frequency'), '3001');
  expect(screen.getByText('Enter 0.01 to 3000 MHz')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('a slow trim shows its progress', async () => {
  await renderDipoleForm('slow');
  await pressButton('Generate');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('cancelling a trim returns to the form without a project', async () => {
  const { openProjectStore } = await renderDipoleForm('slow');
  await pressButton('Generate');
  await fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  expect(openProjectStore.project).toBeNull();
});

test('leaving the form cancels a trim', async () => {
  const { services, navigation } = await renderDipoleForm('slow');
  const submitJob = jest.spyOn(services.solver, 'submitJob');
  await pressButton('Generate');
  await act(() => navigation.goBack());
  const [, , signal] = submitJob.mock.calls[0];
  expect(signal.aborted).toBe(true);
});

test('a failed trim can be tried again', async () => {
  const { services } = await renderDipoleForm('failing');
  await pressButton('Generate');
  await pressButton('Try again');
  expect(services.solver.jobs).toHaveLength(2);
});

test('a reopened form updates its project and an automatic name', async () => {
  const { openProjectStore } = await renderReopenedMoxon();
  const { id } = openProjectStore.project;
  await fireEvent.press(screen.getByRole('radio', { name: '15 m' }));
  await pressButton('Generate');
  expect(openProjectStore.project).toMatchObject({
    id,
    name: '15 m Moxon',
    environment: { frequencyMHz: 21.2 },
  });
});

test('a reopened form keeps a name that the user chose', async () => {
  const { openProjectStore } = await renderReopenedMoxon({ name: 'Field day' });
  await fireEvent.press(screen.getByRole('radio', { name: '15 m' }));
  await pressButton('Generate');
  expect(openProjectStore.project.name).toBe('Field day');
});

test('manual edits are replaced only after a confirmation', async () => {
  const { openProjectStore } = await renderReopenedMoxon({ isEdited: true });
  await pressButton('Generate');
  expect(openProjectStore.project.geometry.wires).toHaveLength(3);
  await pressButton('Replace');
  expect(openProjectStore.project.geometry.wires).toHaveLength(6);
});
