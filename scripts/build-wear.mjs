import { execSync } from 'node:child_process';

// Exports the Wear OS app: `android` is its real bundle, and `web` is what the browser tests drive.
const platform = process.argv[2];

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

execSync(`expo export --platform ${platform} --output-dir dist-${platform} ${bytecode}`, {
  cwd: 'watch/wear',
  stdio: 'inherit',
});
