import { fireEvent, screen } from '@testing-library/react-native';
import { importSections } from '../../../test/support/maaFiles';
import { renderApp } from '../../../test/support/renderApp';
import { ExportSheet } from './ExportSheet';

const PROJECT = importSections({ title: '5/8 wave' });

async function renderSheet(format = 'maa', project = PROJECT) {
  const onClose = jest.fn();
  const { services } = await renderApp({
    element: <ExportSheet project={project} format={format} onClose={onClose} />,
  });
  return { shareService: services.shareService, onClose };
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('Share sends a .maa file named after the project', async () => {
  const { shareService } = await renderSheet();
  await pressButton('Share');
  expect(shareService.sharedFiles).toMatchObject([{ fileName: '5-8 wave.maa' }]);
});

test('Save to Files saves a .nec file', async () => {
  const { shareService } = await renderSheet('nec');
  await pressButton('Save to Files');
  expect(shareService.savedFiles).toMatchObject([{ fileName: '5-8 wave.nec' }]);
});

test('what .maa cannot hold is shown before sharing', async () => {
  const environment = { ...PROJECT.environment, insulation: { thicknessMm: 1, permittivity: 3 } };
  await renderSheet('maa', { ...PROJECT, environment });
  expect(screen.getByText(/MMANA has no insulation/)).toBeOnTheScreen();
});

test('dismissing the system sheet leaves this one open', async () => {
  const { shareService, onClose } = await renderSheet();
  shareService.outcome = 'dismissed';
  await pressButton('Share');
  expect(onClose).not.toHaveBeenCalled();
});

test('a failure is shown until Try again succeeds', async () => {
  const { shareService, onClose } = await renderSheet();
  shareService.error = new Error('ENOSPC');
  await pressButton('Save to Files');
  expect(screen.getByText('Could not save the file')).toBeOnTheScreen();
  shareService.error = null;
  await pressButton('Try again');
  expect(onClose).toHaveBeenCalledTimes(1);
});
