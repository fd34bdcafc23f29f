import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { QUANTITIES } from '../../services/units/quantities';
import { KeypadHost } from '../fields/KeypadHost';
import { NumberField } from '../fields/NumberField';
import { BottomSheet } from './BottomSheet';
import { SheetHost } from './SheetHost';

afterEach(() => jest.restoreAllMocks());

/** Android calls the most recently added Back listener first. */
async function renderSheetOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await render(
    <KeypadHost>
      <SheetHost>
        <BottomSheet title="Wire 1" onClose={onClose}>
          <NumberField
            label="Phase"
            quantity={QUANTITIES.angle}
            value={0}
            onChangeValue={jest.fn()}
          />
        </BottomSheet>
      </SheetHost>
    </KeypadHost>,
  );
  return { onClose, pressBack: () => act(() => void addListener.mock.lastCall[1]()) };
}

test('Android Back closes a sheet', async () => {
  const { onClose, pressBack } = await renderSheetOnAndroid();
  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android Back closes the keypad before the sheet', async () => {
  const { onClose, pressBack } = await renderSheetOnAndroid();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await fireEvent(screen.getByLabelText('Phase'), 'focus');

  await pressBack();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
