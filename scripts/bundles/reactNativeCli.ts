import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface NativeLibrary {
  name: string;
  root: string;
  /** A value is null if the library is not linked on that platform. */
  platforms: Record<Platform, object | null>;
}

const CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');

/** Returns the standard output of `react-native` with the given arguments. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The libraries that autolinking adds to the Gradle and CocoaPods builds. */
export function listNativeLibraries(): NativeLibrary[] {
  return Object.values(JSON.parse(runReactNativeCli(['config'])).dependencies);
}
