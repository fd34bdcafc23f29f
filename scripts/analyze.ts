import { analyzeInput } from './analysis/analyzeInput';
import { parseAnalyzeOptions, USAGE } from './analysis/analyzeOptions';

const EXIT_CODES = { inputFailure: 1, invalidArguments: 2 };

async function runAnalyze(args: string[]): Promise<void> {
  const options = parseAnalyzeOptions(args);
  if (!options) return console.log(USAGE);
  for (const input of options.inputs) {
    const report = await analyzeInput(input, options);
    console.log(JSON.stringify(report));
    if (report.error !== undefined) process.exitCode = EXIT_CODES.inputFailure;
  }
}

runAnalyze(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = EXIT_CODES.invalidArguments;
});
