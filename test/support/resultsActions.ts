import { fillNumberFields, selectTab, tapButton } from './pageActions';

/** For `openInEditor`: 2000 segments without symmetry over real ground, which take seconds to solve. */
export const SLOW_MODEL_SECTIONS = {
  title: 'Large loop',
  wires: [
    '0, 0, 0, 90, 0, 0, 0.001, 700',
    '90, 0, 0, 30, 80, 9, 0.001, 700',
    '30, 80, 9, 0, 0, 0, 0.001, 600',
  ],
  ground: '2, 10, 0, 50, 120, 60, 0',
};

/** From the Geometry Editor to the Summary. */
export async function calculateProject(page) {
  await tapButton(page, 'Calculate');
  await page.getByRole('tab', { name: 'Summary' }).waitFor({ timeout: 60_000 });
}

/** Matches only the chart of a finished sweep. */
export function getSwrChart(page) {
  return page.getByRole('slider', { name: /^SWR chart, \d+ points/ });
}

/** Opens the Sweep tab and runs a sweep. textByLabel changes Start, Stop or Steps. */
export async function runSweep(page, textByLabel) {
  await selectTab(page, 'Sweep');
  if (textByLabel) await fillNumberFields(page, textByLabel);
  await tapButton(page, 'Run sweep');
  await getSwrChart(page).waitFor({ timeout: 60_000 });
}

/** On the Sweep tab of a project without a measurement. */
export async function openMeasurementFile(page, fileName, text) {
  await tapButton(page, 'Compare');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Open .s1p');
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** A 101-point .s1p sweep, ± 10%, of a series resonator of 62 Ω with the Q of a wire dipole. */
export function createResonatorTouchstone(resonanceMHz) {
  const rows = Array.from({ length: 101 }, (_, index) => {
    const ratio = 0.9 + index / 500;
    const [zR, zX] = [62, 62 * 13 * (ratio - 1 / ratio)];
    const denominator = (zR + 50) ** 2 + zX ** 2;
    return `${resonanceMHz * ratio} ${(zR ** 2 - 50 ** 2 + zX ** 2) / denominator} ${(100 * zX) / denominator}`;
  });
  return ['# MHz S RI R 50', ...rows].join('\n');
}
