import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { HERMES_COMPILER_PATH } from '../hermes/hermesExecutables';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { PLATFORMS, runReactNativeCli, type Platform } from './reactNativeCli';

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

/** Metro's source map has one section for its generated prelude, then one for each file. */
function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sections: { map: { sources: [string] } }[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections.slice(1).map(({ map }) => convertToProjectPath(map.sources[0]));
}

/** Runs `react-native bundle` as Gradle and Xcode do for a release build with Hermes. */
export async function buildReleaseBundle(platform: Platform): Promise<ReleaseBundle> {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build/bundles', platform);
  const path = join(outputDirectory, 'main.jsbundle');
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${outputDirectory}`,
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
  ]);
  return { path, sourcePaths: readSourcePaths(`${path}.map`) };
}

export async function compileBytecode({ path }: ReleaseBundle): Promise<string> {
  const bytecodePath = `${path}.hbc`;
  const options = ['-w', '-O', '-emit-binary', '-out', bytecodePath];
  await promisify(execFile)(HERMES_COMPILER_PATH, [...options, path]);
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`;
}

export function checkSourcePaths({ sourcePaths }: ReleaseBundle): void {
  const unexpectedPaths = sourcePaths.filter(
    path => !APP_SOURCE_PATTERN.test(path) || TEST_SOURCE_PATTERN.test(path),
  );
  assert(unexpectedPaths.length === 0, `Unexpected bundle sources: ${unexpectedPaths.join(', ')}`);
}

/** Metro resolves './name' to name.js or name.json before name.ts, unlike tsc and the preview. */
export function checkModuleResolution({ sourcePaths }: ReleaseBundle): void {
  const ambiguousPaths = sourcePaths
    .filter(path => /^src\/.*\.(js|json)$/.test(path))
    .filter(path =>
      ['ts', 'tsx'].some(extension =>
        existsSync(join(PROJECT_DIRECTORY, path.replace(/\w+$/, extension))),
      ),
    );
  assert(
    ambiguousPaths.length === 0,
    `These files shadow a TypeScript module of the same name: ${ambiguousPaths.join(', ')}`,
  );
}
