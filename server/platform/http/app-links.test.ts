import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { registerAppLinks } from './app-links';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

function requestFile(path, settings = {}) {
  const app = Fastify();
  registerAppLinks(app, { ANDROID_PACKAGE: 'com.example.staff', ...settings });
  return app.inject(path);
}

test('the iOS association file names IOS_APP_ID', async () => {
  const response = await requestFile(IOS_PATH, { IOS_APP_ID: 'ABCDE12345.com.example.staff' });
  expect(response.json().applinks.details).toMatchObject([{ appIDs: ['ABCDE12345.com.example.staff'] }]);
});

test('the Android association file names ANDROID_PACKAGE and ANDROID_CERT_SHA256', async () => {
  const response = await requestFile(ANDROID_PATH, { ANDROID_CERT_SHA256: 'AB:CD' });
  expect(response.json()).toMatchObject([
    { target: { package_name: 'com.example.staff', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test.each([IOS_PATH, ANDROID_PATH])('%s is not served without its setting', async (path) => {
  expect((await requestFile(path)).statusCode).toBe(404);
});
