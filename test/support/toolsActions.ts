import { tapElement } from './pageActions';

export async function selectCable(page, cableName) {
  await page.getByRole('button', { name: /^Cable: / }).tap();
  await tapElement(page.getByRole('radio', { name: cableName }));
}
