import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { QUANTITIES } from '../../services/units/quantities';
import { FREQUENCY_RANGE } from '../../services/units/valueRange';
import { KeypadHost } from './KeypadHost';
import { ValidatedNumberField } from './ValidatedNumberField';

const INITIAL_MHZ = 14.2123412345;

beforeEach(() => jest.useFakeTimers());

const getInput = () => screen.getByLabelText('Frequency');

async function renderFocusedField() {
  const onChangeValue = jest.fn();
  function FrequencyField() {
    const [value, setValue] = useState(INITIAL_MHZ);
    onChangeValue.mockImplementation(setValue);
    return (
      <ValidatedNumberField
        label="Frequency"
        quantity={QUANTITIES.frequency}
        range={FREQUENCY_RANGE}
        value={value}
        onChangeValue={onChangeValue}
      />
    );
  }
  await render(<FrequencyField />, { wrapper: KeypadHost });
  await fireEvent(getInput(), 'focus');
  return onChangeValue;
}

async function pressKeys(names) {
  for (const name of names) await fireEvent.press(screen.getByRole('button', { name }));
}

test('a focused field shows more digits of a calculated value', async () => {
  await renderFocusedField();
  expect(getInput()).toHaveDisplayValue('14.21234');
});

test('focus and blur without typing do not round the stored value', async () => {
  const onChangeValue = await renderFocusedField();
  await fireEvent(getInput(), 'blur');
  expect(onChangeValue).not.toHaveBeenCalled();
});

test('keypad input replaces the selected value', async () => {
  const onChangeValue = await renderFocusedField();
  await pressKeys(['7', '.', '2', 'Backspace', '1']);
  expect(onChangeValue).toHaveBeenLastCalledWith(7.1);
});

test('out-of-range text restores the stored value from before the edit', async () => {
  const onChangeValue = await renderFocusedField();
  await pressKeys('5000');
  expect(onChangeValue).toHaveBeenLastCalledWith(INITIAL_MHZ);
});

test('unparsable text stays in the field after blur', async () => {
  await renderFocusedField();
  await pressKeys('1.2.3');
  await fireEvent(getInput(), 'blur');
  expect(getInput()).toHaveDisplayValue('1.2.3');
});

function reportSelection(start, end) {
  return fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

test('the selection that the platform reports for the rounded text at focus is ignored', async () => {
  await renderFocusedField();
  await reportSelection(0, '14.212'.length);
  await pressKeys('7');
  expect(getInput()).toHaveDisplayValue('7');
});

test('a touch in the focused field moves the caret', async () => {
  await renderFocusedField();
  await fireEvent(getInput(), 'startShouldSetResponderCapture');
  await reportSelection(2, 2);
  await pressKeys('5');
  expect(getInput()).toHaveDisplayValue('145.21234');
});
