import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { listNativeLibraries, PLATFORMS, runReactNativeCli } from './reactNativeCli';

function listNativeDependencyNames(): string[] {
  return Object.keys(dependencies).filter(name =>
    existsSync(join(PROJECT_DIRECTORY, 'node_modules', name, 'android')),
  );
}

export async function checkAutolinking(): Promise<string> {
  const linkedNames = (await listNativeLibraries())
    .filter(library => PLATFORMS.every(platform => library.platforms[platform]))
    .map(library => library.name);
  assert.deepEqual(linkedNames.sort(), listNativeDependencyNames().sort());
  return `${linkedNames.length} libraries`;
}

export async function checkCodegen(): Promise<void> {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build/codegen');
  rmSync(outputDirectory, { recursive: true, force: true });
  await runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const name of listNativeDependencyNames()) {
    const packagePath = join(PROJECT_DIRECTORY, 'node_modules', name, 'package.json');
    const specName = JSON.parse(readFileSync(packagePath, 'utf8')).codegenConfig?.name;
    assert(
      outputPaths.some(path => path.includes(specName)),
      `Codegen wrote no file for a library: name=${name}, specName=${specName}`,
    );
  }
}
