const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getBundleModeMetroConfig } = require('react-native-worklets/bundleMode');
const { version: workletsVersion } = require('react-native-worklets/package.json');
const babelConfig = require('./babel.config');

const SOLVER_THREAD_ENTRY_PATH = join(__dirname, 'src/services/jobs/runJob.ts');

/**
 * Inline requires call require() at every use of an import, which makes a numeric loop about three
 * times slower. They are disabled for every module that the solver thread loads.
 */
async function getTransformOptions(entryPaths, _options, getDependenciesOf) {
  // getDependenciesOf calls this function again, with its argument as the entry path.
  if (entryPaths.includes(SOLVER_THREAD_ENTRY_PATH)) {
    return { transform: { inlineRequires: false } };
  }
  const modulePaths = await getDependenciesOf(SOLVER_THREAD_ENTRY_PATH);
  const blockList = Object.fromEntries(modulePaths.map(modulePath => [modulePath, true]));
  return { transform: { inlineRequires: { blockList } } };
}

module.exports = getBundleModeMetroConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    // All projects on a machine share Metro's cache, and its key omits the Babel configuration.
    cacheVersion: JSON.stringify({ babelConfig, workletsVersion }),
    transformer: { getTransformOptions },
  }),
);
