import { importSections } from '../../../test/support/maaFiles';
import { createUnits, DEFAULT_UNIT_PREFERENCES } from '../units/quantities';
import { createBuildSheet } from './buildSheet';
import { exportBuildSheet } from './printablePage';

const sheet = createBuildSheet(importSections());

function exportPage({ name = 'Dipole', completedCutIds = [] } = {}) {
  const file = exportBuildSheet(
    { name, completedCutIds },
    sheet,
    createUnits(DEFAULT_UNIT_PREFERENCES),
  );
  return new TextDecoder().decode(file.bytes);
}

test('markup in the project name stays text', () => {
  const page = exportPage({ name: '</title><script>"A" & B</script>' });
  expect(page).toContain(
    '<h1>&lt;/title&gt;&lt;script&gt;&quot;A&quot; &amp; B&lt;/script&gt;</h1>',
  );
  expect(page).not.toContain('<script');
});

test('the page refers to nothing outside itself', () => {
  expect(exportPage()).not.toMatch(/\b(src|href)=|url\(|@import/);
});

test('a ticked piece is ticked on the page', () => {
  expect(exportPage({ completedCutIds: [sheet.cutItems[0].id] })).toMatch(/<input [^>]* checked>/);
});
