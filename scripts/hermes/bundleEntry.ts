import { resolve } from 'node:path';
import { loadConfig, mergeConfig, runBuild } from 'metro';
import { PROJECT_DIRECTORY } from '../projectDirectory';

/** JavaScript source that declares `entryFunction`, the default export of the entry file. */
export interface EntryBundle {
  code: string;
}

/**
 * Compiles entryPath, absolute or relative to the project, with the app's Metro and Babel
 * configuration in release mode. Like the solver's runtime, the bundle has no React Native
 * polyfills.
 */
export async function bundleEntry(entryPath: string): Promise<EntryBundle> {
  const config = await mergeConfig(await loadConfig({ cwd: PROJECT_DIRECTORY }), {
    // Starting transform workers takes longer than transforming a bundle of this size.
    maxWorkers: 1,
    reporter: { update: () => {} },
    serializer: {
      getPolyfills: () => [],
      polyfillModuleNames: [],
      getRunModuleStatement: moduleId => `var entryFunction = __r(${moduleId}).default;`,
    },
  });
  const { code } = await runBuild(config, {
    entry: resolve(PROJECT_DIRECTORY, entryPath),
    platform: 'android',
    minify: false,
    // Hermes 0.12, the newest VM published as an executable, cannot parse class syntax.
    unstable_transformProfile: 'default',
  });
  return { code };
}
