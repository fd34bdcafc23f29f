import { getButton, tapButton } from './pageActions';

/** From the Project List, empty or not, to the Import screen. `content` is text or a Buffer. */
export async function pickImportFile(page, name, content) {
  await getButton(page, 'New').or(getButton(page, 'Import .maa')).waitFor();
  if (await getButton(page, 'New').isVisible()) await tapButton(page, 'New');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import .maa');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Taps Confirm and waits for the Geometry Editor. */
export async function confirmImport(page) {
  await tapButton(page, 'Confirm import');
  await getButton(page, 'Calculate').waitFor();
}

/** The preview's stand-in for "Open with Wirelobe". */
export async function dropFile(page, name, text) {
  await page.getByRole('button').first().waitFor();
  await page.evaluate(
    ([fileName, content]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], fileName));
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [name, text],
  );
}

/** The row that shows a value beside this label. */
export function getValueRow(page, label) {
  return page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');
}
