import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderApp } from '../../../test/support/renderApp';
import { createDipoleDraft } from '../../../test/support/testStores';
import { useStores } from '../../services/stores/storesContext';

test('the error screen leads back to the app with the open project intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function ProjectName() {
    const { project } = useStores().openProjectStore;
    if (shouldThrow) throw new Error('Render failure');
    return <Text>{project.name}</Text>;
  }
  await renderApp({
    draft: { ...createDipoleDraft(), name: 'Garden dipole' },
    element: <ProjectName />,
  });

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Back to antennas' }));

  expect(screen.getByText('Garden dipole')).toBeOnTheScreen();
});
