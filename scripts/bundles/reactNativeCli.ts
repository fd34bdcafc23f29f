import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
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
export async function runReactNativeCli(cliArguments: string[]): Promise<string> {
  const options = { cwd: PROJECT_DIRECTORY };
  const output = await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], options);
  return output.stdout;
}

/** The libraries that autolinking adds to the Gradle and CocoaPods builds. */
export async function listNativeLibraries(): Promise<NativeLibrary[]> {
  return Object.values(JSON.parse(await runReactNativeCli(['config'])).dependencies);
}
