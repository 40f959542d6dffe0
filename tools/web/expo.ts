import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { packageFile, ROOT } from '../paths';

/** Runs Expo's command line, and throws if it fails. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(process.execPath, [packageFile('expo', 'bin/cli'), ...args], {
    cwd: ROOT,
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    stdio: 'inherit',
  });
  const [status] = (await once(child, 'exit')) as [number | null];
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
