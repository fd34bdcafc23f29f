import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { createDipoleDraft } from './testStores';

/** Renders the editor on `model`, by default a dipole. `getModel` reads the open project. */
export async function renderEditor(model = {}, options = {}) {
  const app = await renderApp({
    draft: createDipoleDraft(model),
    route: 'GeometryEditor',
    ...options,
  });
  return { ...app, getModel: () => app.openProjectStore.project };
}

/** Presses the last match, which is the one in a sheet or notice where there are two. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
}

/** Types with the on-screen keys only, one at a time, then leaves the field. */
export async function typeKeys(label, keys) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  for (const key of keys) await fireEvent.press(screen.getByLabelText(key));
  await fireEvent(screen.getByLabelText(label), 'blur');
  await waitFor(() => expect(screen.queryByLabelText('Keypad')).not.toBeOnTheScreen());
}
