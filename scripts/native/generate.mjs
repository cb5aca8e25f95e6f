import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after } from 'node:test';
import plugins from 'expo/config-plugins';

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'watch'];
const GENERATED = /^watch[\\/](wear[\\/](android|dist-|\.expo)|apple[\\/]Assets)/;

const run = (script, args, cwd) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', script), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, APPLE_TEAM_ID: 'ABCDE12345', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

/** Runs `expo prebuild` on a copy, since it writes beside the sources and edits package.json. */
export function prebuild(app, platform) {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  after(() => rmSync(copy, { recursive: true }));
  for (const source of SOURCES) {
    cpSync(source, join(copy, source), { recursive: true, filter: (path) => !GENERATED.test(path) });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  const root = join(copy, app);
  run('cli', ['prebuild', '--no-install', '--platform', platform], root);
  return { root, read: (path) => readFileSync(join(root, path), 'utf8') };
}

/** The folder of each library that autolinking finds, by name. */
export function linkedLibraries(root, platform) {
  const ask = (command, name) =>
    JSON.parse(run('autolinking', [command, '--platform', name, '--json'], root));
  const expoModules = ask('search', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  return Object.fromEntries(
    Object.entries({ ...dependencies, ...expoModules }).map(([name, library]) => [
      name,
      library.path ?? library.root,
    ]),
  );
}

export const readManifest = async (folder) =>
  (
    await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(
      join(folder, 'src/main/AndroidManifest.xml'),
    )
  ).manifest;

export const named = (elements, name) => elements?.find(({ $ }) => $['android:name'] === name)?.$;

/** As Gradle would merge them: the app's and its linked libraries', less those that the app removes. */
export async function mergedPermissions(root, libraries) {
  const folders = [
    join(root, 'android/app'),
    ...Object.values(libraries).map((path) => join(path, 'android')),
  ];
  const files = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
  const manifests = await Promise.all(files.map((path) => plugins.XML.readXMLAsync({ path })));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = entries.map((entry) => entry['android:name']).filter((name) => !removed.includes(name));
  return [...new Set(asked)].map((name) => name.replace('android.permission.', '')).sort();
}
