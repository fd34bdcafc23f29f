import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { createDipoleDraft } from '../../../test/support/testStores';

// FlatList renders in batches on a timer, which would fire outside act().
jest.useFakeTimers();

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

/** The Tune screen of a solved dipole. Later jobs have solverBehavior. */
async function renderTune(solverBehavior) {
  const { services } = await renderApp({ draft: createDipoleDraft(), route: 'Tune' });
  await screen.findByLabelText(/^SWR: 1/);
  services.solver.behavior = solverBehavior;
}

test('a screen reader adjusts a slider by one step', async () => {
  await renderTune('immediate');
  const event = { nativeEvent: { actionName: 'increment' } };
  await fireEvent(screen.getByRole('slider', { name: 'Radiator' }), 'accessibilityAction', event);
  expect(screen.getByRole('slider', { name: 'Radiator' })).toHaveAccessibilityValue({
    text: '10.250\u00a0m',
  });
});

test('a position that could not be calculated cannot be applied', async () => {
  await renderTune('failing');
  await pressButton('Increase Radiator');
  await screen.findByText('Could not calculate');
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a failed optimisation offers no design', async () => {
  await renderTune('failing');
  await pressButton('Optimise');
  await pressButton('Run');
  await screen.findByText('Could not optimise');
  expect(screen.getByRole('button', { name: 'Apply best' })).toBeDisabled();
});

test('Optimise cannot run until a dimension is ticked', async () => {
  await renderTune('immediate');
  await pressButton('Optimise');
  await pressButton('Select none');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
