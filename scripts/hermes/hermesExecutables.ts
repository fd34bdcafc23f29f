import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

const DIRECTORY_NAMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function getExecutablePath(packageDirectory: string, executableName: string): string {
  const directoryName = DIRECTORY_NAMES[process.platform] ?? 'linux64-bin';
  return join(PROJECT_DIRECTORY, 'node_modules', packageDirectory, directoryName, executableName);
}

/** Hermes 0.12. It runs source, but not the bytecode of HERMES_COMPILER_PATH. */
export const HERMES_VM_PATH = getExecutablePath('hermes-engine-cli', 'hermes');

/** The compiler that Gradle and Xcode run on the release bundle. */
export const HERMES_COMPILER_PATH = getExecutablePath('hermes-compiler/hermesc', 'hermesc');
