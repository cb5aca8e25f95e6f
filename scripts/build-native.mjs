import { execSync } from 'node:child_process';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

// public/ serves the browser alone, so the export is pointed at a folder that does not exist.
execSync(`expo export --platform android --platform ios --output-dir dist-native ${bytecode}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_FOLDER: 'no-public-files' },
});
