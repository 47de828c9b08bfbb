import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

async function expo(command, ...args) {
  const cli = createRequire(import.meta.url).resolve(`expo/bin/${command}`);
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args, '--json'], { cwd: 'mobile' });
  return JSON.parse(stdout);
}

let native;
beforeAll(async () => {
  native = (await expo('cli', 'config', '--type', 'introspect'))._internal.modResults;
});

test('on iOS the app asks only for the calendar, the camera, photos and location while in use', () => {
  const { infoPlist } = native.ios;
  // The development launcher takes its own entry out of a release build.
  const isAsked = (key) => key.endsWith('UsageDescription') && !infoPlist[key].includes('Expo Dev Launcher');
  expect(Object.keys(infoPlist).filter(isAsked).sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('on Android, with what its modules merge in, only for those and the network', async () => {
  const { modules } = await expo('autolinking', 'resolve', '--platform', 'android');
  const folders = modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir));
  const manifests = await Promise.all(
    folders.map((folder) => readFile(`${folder}/src/main/AndroidManifest.xml`, 'utf8').catch(() => '')),
  );
  const asked = new Set(
    [...manifests.join().matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g)].map(([, name]) => name),
  );
  for (const { $: entry } of native.android.manifest.manifest['uses-permission']) {
    asked[entry['tools:node'] === 'remove' ? 'delete' : 'add'](entry['android:name']);
  }

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
  ]);
});
