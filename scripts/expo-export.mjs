import { execSync } from 'node:child_process';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

/** Runs `expo export` without contacting Expo's servers. */
export function expoExport(flags, { cwd, env } = {}) {
  execSync(`expo export ${flags} ${bytecode}`, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
