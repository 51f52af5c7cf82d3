import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { dependencies } from '../../package.json';

export const PLATFORMS = ['ios', 'android'] as const;

/** The app's dependencies that have native code. */
export const NATIVE_LIBRARIES = Object.keys(dependencies).filter((name) =>
  existsSync(`node_modules/${name}/android/src`),
);

/** Runs a command of React Native's command line, and gives what it printed. */
export function reactNative(command: string, options: Record<string, string | boolean> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], { encoding: 'utf8' });
}
