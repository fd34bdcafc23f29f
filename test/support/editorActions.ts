import { readFileSync } from 'node:fs';
import { confirmImport, pickImportFile } from './importActions';
import { createMaaText } from './maaFiles';
import { fillNumberFields, selectTab, tapButton } from './pageActions';

/** `name` is for example "Wire 4". */
export function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}: `) });
}

export function getDrawing(page) {
  return page.getByRole('img', { name: /^Antenna drawing/ });
}

export async function chooseMenuAction(page, title) {
  await tapButton(page, 'Menu');
  await tapButton(page, title);
}

/** From the Wires tab, and back to it. */
export async function setWireLength(page, wireNumber, lengthText) {
  await getRow(page, `Wire ${wireNumber}`).tap();
  await selectTab(page, 'Length and direction');
  await fillNumberFields(page, { Length: lengthText });
  await tapButton(page, 'Done');
}

/** From the Project List to the editor. `file` is a path, or the sections for `createMaaText`. */
export async function openInEditor(page, file) {
  const content = typeof file === 'string' ? readFileSync(file) : createMaaText(file);
  await pickImportFile(page, 'antenna.maa', content);
  await confirmImport(page);
}

/** Real touch events. Each finger is [fromX, fromY, toX, toY] in page coordinates. */
export async function dragFingers(page, fingers) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = fingers.map(([fromX, fromY, toX, toY], id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / stepCount,
      y: fromY + ((toY - fromY) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
