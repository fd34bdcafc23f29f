import { checkHermesAgreement } from './bundles/hermesAgreement';
import { checkAutolinking, checkCodegen } from './bundles/nativeLibraries';
import { PLATFORMS, type Platform } from './bundles/reactNativeCli';
import {
  buildReleaseBundle,
  checkModuleResolution,
  checkSourcePaths,
  compileBytecode,
} from './bundles/releaseBundle';
import { runChecks } from './bundles/runChecks';
import { createSampleFiles } from './bundles/sampleFiles';
import { SAMPLE_JOBS } from './bundles/sampleJobs';
import { checkSolverWorklet } from './bundles/solverWorklet';
import { checkUiWorklets } from './worklets/checkUiWorklets';

async function checkReleaseBundle(platform: Platform): Promise<void> {
  console.log(`Building the ${platform} release bundle`);
  const bundle = await buildReleaseBundle(platform);
  await runChecks({
    [`${platform}: nothing from dev/, test/ or scripts/`]: () => checkSourcePaths(bundle),
    [`${platform}: Metro resolves imports as tsc does`]: () => checkModuleResolution(bundle),
    [`${platform}: hermesc compiles the bundle`]: () => compileBytecode(bundle),
    [`${platform}: solver jobs run without inline requires`]: () => checkSolverWorklet(bundle),
  });
}

// The builds take most of the time, so they run in parallel with the other checks.
for (const platform of PLATFORMS) {
  checkReleaseBundle(platform).catch((error: Error) => {
    console.error(`FAIL ${platform}: ${error.message}`);
    process.exitCode = 1;
  });
}

void runChecks({
  'native libraries are autolinked on both platforms': checkAutolinking,
  'codegen accepts every native library': checkCodegen,
  'UI worklets call only functions of the UI runtime': checkUiWorklets,
  'solver jobs give the same numbers on Hermes and Node': () =>
    checkHermesAgreement('scripts/bundles/jobsEntry.ts', SAMPLE_JOBS),
  'import, export and storage give the same output on Hermes and Node': () =>
    checkHermesAgreement('scripts/bundles/filesEntry.ts', createSampleFiles()),
});
