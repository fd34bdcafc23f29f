import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { HERMES_COMPILER_PATH } from '../hermes/hermesExecutables';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { runReactNativeCli, type Platform } from './reactNativeCli';

const APP_SOURCE_PATTERN = /^(src\/|node_modules\/|assets\/|index\.js$|(app|package)\.json$)/;
const TEST_SOURCE_PATTERN = /^src\/.*\.test\./;

export interface ReleaseBundle {
  path: string;
  /** Relative to the project, in bundle order: first the polyfills, then the modules. */
  sourcePaths: string[];
}

/** The Worklets plugin extracts each worklet into a virtual module named after its source file. */
function convertToProjectPath(sourceName: string): string {
  return relative(PROJECT_DIRECTORY, sourceName.replace(/^virtual:/, '')).replaceAll(sep, '/');
}

/** Runs `react-native bundle` as Gradle and Xcode do for a release build with Hermes. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build/bundles', platform);
  const path = join(outputDirectory, 'main.jsbundle');
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const sourceNames: string[] = JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources;
  const fileNames = sourceNames.filter(name => name !== '__prelude__');
  return { path, sourcePaths: fileNames.map(convertToProjectPath) };
}

export function compileBytecode({ path }: ReleaseBundle): string {
  const bytecodePath = `${path}.hbc`;
  execFileSync(HERMES_COMPILER_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, path]);
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`;
}

export function checkSourcePaths({ sourcePaths }: ReleaseBundle): void {
  const unexpectedPaths = sourcePaths.filter(
    path => !APP_SOURCE_PATTERN.test(path) || TEST_SOURCE_PATTERN.test(path),
  );
  assert(unexpectedPaths.length === 0, `Unexpected bundle sources: ${unexpectedPaths.join(', ')}`);
}
