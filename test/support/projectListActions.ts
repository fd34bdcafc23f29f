import { getButton } from './pageActions';

export function getProjectRow(page, name) {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Holds a finger on the row until its actions appear. */
export async function longPressProject(page, name) {
  const row = getProjectRow(page, name);
  await row.tap({ trial: true });
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await getButton(page, 'Delete').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Writes `items` into the preview's database, and restarts the app. */
export async function restartWithItems(page, items) {
  await getButton(page, 'New').or(getButton(page, 'New blank')).waitFor();
  await page.evaluate(async entries => {
    const request = indexedDB.open('wirelobe-preview');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    for (const [key, value] of entries) transaction.objectStore('entries').put(value, key);
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, Object.entries(items));
  await page.reload();
}

/** From Settings. `file` is a path, or `{name, mimeType, buffer}`. */
export async function restoreBackup(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).tap();
  await (await fileChooser).setFiles(file);
}
