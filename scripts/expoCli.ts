import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function runExpo(args: string[], projectRoot = PROJECT_ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}

/** The directory is under .expo/, because `expo export` writes only inside the project. */
export function withTemporaryDirectory(callback: (directory: string) => void): void {
  const parent = path.join(PROJECT_ROOT, '.expo');
  mkdirSync(parent, { recursive: true });
  const directory = mkdtempSync(path.join(parent, 'check-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
