import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HEADLINE_FIGURES, METHOD_NOTES } from './accuracyNotes';

const documentText = readFileSync(join(__dirname, '../../../docs/accuracy.md'), 'utf8');

/** The first number in the cell after rowLabel. */
function readDocumentedFigure(rowLabel) {
  return documentText.match(new RegExp(`${rowLabel} +\\| ([\\d.]+)`))[1];
}

test.each([
  ['Median ΔΓ', 'differs by # typically'],
  ['Largest ΔΓ', 'by # at worst'],
  ['Largest gain error', '"±#"'],
  ['Largest efficiency error', 'within # points'],
  ["Largest error in the peak's elevation", 'within #°'],
  ['within ΔΓ 0.05', 'for # of 89'],
])('the screen states the documented "%s"', (rowLabel, phrase) => {
  const screenText = JSON.stringify([HEADLINE_FIGURES, METHOD_NOTES]);
  expect(screenText).toContain(phrase.replace('#', readDocumentedFigure(rowLabel)));
});
