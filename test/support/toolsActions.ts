export async function selectCable(page, cableName) {
  await page.getByRole('button', { name: /^Cable: / }).tap();
  await page.getByRole('radio', { name: cableName }).tap();
}
