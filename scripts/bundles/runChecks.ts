/** A check throws if it fails. It may return a short summary of what it measured. */
type Check = () => unknown;

/** Runs every check in order, prints one line for each, and sets exit code 1 if any failed. */
export async function runChecks(checksByName: Record<string, Check>): Promise<void> {
  for (const [name, runCheck] of Object.entries(checksByName)) {
    const startTimeMs = Date.now();
    try {
      const summary = await runCheck();
      const durationS = ((Date.now() - startTimeMs) / 1000).toFixed(1);
      console.log(`PASS ${name}${summary ? `: ${summary}` : ''} (${durationS} s)`);
    } catch (error) {
      console.error(`FAIL ${name}\n${(error as Error).stack}`);
      process.exitCode = 1;
    }
  }
}
