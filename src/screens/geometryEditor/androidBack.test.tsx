import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { pressControl, renderEditor, typeKeys } from '../../../test/support/editorScreen';

afterEach(() => jest.restoreAllMocks());

/** Android calls the Back listeners from the newest to the oldest, until one returns true. */
async function openWireFormOnAndroid() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { navigation } = await renderEditor();
  await pressControl(/^Wire 1: /);
  const pressBack = () => act(() => void [...listeners].reverse().some(listener => listener()));
  return { navigation, pressBack };
}

test('Back closes the form and stays in the editor', async () => {
  const { pressBack } = await openWireFormOnAndroid();
  await pressBack();
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
});

test('a second Back leaves the editor', async () => {
  const { navigation, pressBack } = await openWireFormOnAndroid();
  await pressBack();
  await pressBack();
  expect(navigation.getCurrentRoute().name).toBe('ProjectList');
});

test('Back closes the keypad before the form', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { pressBack } = await openWireFormOnAndroid();
  await fireEvent(screen.getByLabelText('X1'), 'focus');
  dismissKeyboard.mockClear();

  await pressBack();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('X1')).toBeOnTheScreen();
});

test('Back asks before discarding invalid text', async () => {
  const { pressBack } = await openWireFormOnAndroid();
  await typeKeys('X1', '1..');
  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('an open form does not take Back from a screen above the editor', async () => {
  const { navigation, pressBack } = await openWireFormOnAndroid();
  await act(() => navigation.navigate('Import'));
  await pressBack();
  expect(navigation.getCurrentRoute().name).toBe('GeometryEditor');
});
