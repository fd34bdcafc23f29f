import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { validateDirectory } from './validation/validateDirectory';

const REFERENCE_DIRECTORY = 'test/fixtures/reference';
const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY ?? '../shared/corpus';

function runValidation(directory: string): void {
  console.log(`\n${directory}`);
  const failures = existsSync(join(directory, 'expected.tsv'))
    ? validateDirectory(directory, console.log)
    : [`${directory} has no expected.tsv. Usage: npm run validate -- [DIRECTORY...]`];
  for (const failure of failures) console.error(`FAILED ${failure}`);
  if (failures.length > 0) process.exitCode = 1;
  else console.log('All limits are met.');
}

const directories = process.argv.slice(2);
if (directories.length > 0) {
  directories.forEach(runValidation);
} else {
  runValidation(REFERENCE_DIRECTORY);
  if (existsSync(CORPUS_DIRECTORY)) runValidation(CORPUS_DIRECTORY);
  else
    console.log(
      `\nCorpus validation skipped: CORPUS_DIRECTORY=${CORPUS_DIRECTORY} does not exist.`,
    );
}
