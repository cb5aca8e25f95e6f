import { execSync } from 'node:child_process';

// The three sites that the browser tests open. Dropbox's key is fixed at build time, and set for one alone.
for (const [script, dropboxKey] of [
  ['build-web.mjs dist', ''],
  ['build-web.mjs dist-dropbox', 'test-app-key'],
  ['build-wear.mjs web', ''],
]) {
  const env = { ...process.env, EXPO_PUBLIC_DROPBOX_APP_KEY: dropboxKey };
  execSync(`node scripts/${script}`, { stdio: 'inherit', env });
}
