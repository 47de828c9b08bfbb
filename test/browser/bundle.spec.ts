import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { BROWSER_BUILD, expect, test } from './fixtures';

const DEFERRED_BUNDLE = '**/deferred-bundle-*.js';

test('the scripts that index.html references are at most 800 KB gzipped', async () => {
  const html = await readFile(join(BROWSER_BUILD, 'index.html'), 'utf8');
  const paths = [...html.matchAll(/<script src="([^"]+)"/g)].map((match) => match[1]);
  const scripts = await Promise.all(paths.map((path) => readFile(join(BROWSER_BUILD, `${path}.gz`))));
  expect(scripts).not.toHaveLength(0);
  expect(Buffer.concat(scripts).length).toBeLessThanOrEqual(800_000);
});

test('the build contains only the fonts that the app loads', async () => {
  const paths = await readdir(BROWSER_BUILD, { recursive: true });
  const fontNames = paths.filter((path) => path.endsWith('.ttf')).map((path) => basename(path).split('.')[0]);
  expect(fontNames.sort()).toEqual(['Inter_400Regular', 'Inter_700Bold', 'Inter_800ExtraBold', 'Ionicons']);
});

test('a browser that has shown only Home opens the claim form offline', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/metadata.json');
  const bundleResponse = phone.page.waitForResponse(DEFERRED_BUNDLE);
  await phone.open();
  await phone.sees('My work');
  await (await bundleResponse).finished();

  await phone.page.context().setOffline(true);
  await phone.tap('Claims');
  await phone.tap('New claim');
  await expect(phone.control('Save draft')).toBeEnabled();
});

test('a failed download of the deferred bundle can be retried', async ({ team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/metadata.json');
  await phone.page.route(DEFERRED_BUNDLE, (route) => route.abort(), { times: 1 });
  await phone.open('/claims');
  await phone.sees('This could not be loaded');

  await phone.tap('Try again');
  await phone.sees('No claims yet');
});
