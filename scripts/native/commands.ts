import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. Throws if the exit status is not 0. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { encoding: 'utf8' });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
