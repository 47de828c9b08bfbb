import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test as base } from '../server/fixtures';
import { uploadPhoto } from '../server/steps';

const SECURITY_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'content-security-policy': expect.stringMatching(/default-src '(self|none)'/),
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': expect.stringMatching(/^(no-referrer|strict-origin)$/),
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires the destructuring pattern.
  async options({}, provide) {
    const buildDirectory = await mkdtemp(join(tmpdir(), 'lanyard-build-'));
    await writeFile(join(buildDirectory, 'index.html'), '<!doctype html>');
    await provide({ browserBuildFolder: buildDirectory });
    await rm(buildDirectory, { recursive: true });
  },
});

async function getHeaders({ url }, path: string, requestHeaders = {}) {
  const { headers } = await fetch(url + path, { headers: { accept: 'text/html', ...requestHeaders } });
  return Object.fromEntries(headers);
}

test('pages, API responses and refusals all carry the security headers', async ({ company }) => {
  for (const path of ['/', '/claims', '/api/health', '/api/me', '/api/unknown'])
    expect(await getHeaders(company, path), path).toMatchObject(SECURITY_HEADERS);
});

test('a page may run only its own scripts, and connect only to itself and the identity provider', async ({
  company,
}) => {
  const headers = await getHeaders(company, '/claims');
  expect(headers['content-security-policy'].split(';').sort()).toEqual([
    "base-uri 'self'",
    `connect-src 'self' blob: data: ${company.provider.settings.authority}`,
    "default-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'self'",
    "img-src 'self' blob: data:",
    "object-src 'none'",
    "script-src 'self'",
    "script-src-attr 'none'",
    "style-src 'self' 'unsafe-inline'",
  ]);
});

test('no other origin is allowed to read the API', async ({ company }) => {
  const headers = await getHeaders(company, '/api/health', { origin: 'https://other.example.com' });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('no cache may store a photo, its thumbnail or the refusal of one', async ({ company, team }) => {
  const params = { id: (await uploadPhoto(team.staff)).id };
  const responses = [
    await team.staff.send('getPhoto', { params }),
    await team.staff.send('getPhoto', { params, query: { size: 'thumb' } }),
    await team.manager.send('getPhoto', { params }),
    await company.stranger.send('getPhoto', { params }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  for (const { headers } of responses) expect(headers.get('cache-control')).toBe('private, no-store');
});

test('no cache may store a list or an export', async ({ team: { finance } }) => {
  const query = { from: '2027-01-01', to: '2027-01-31' };
  const responses = [
    await finance.send('listMedical'),
    await finance.send('getExport', { params: { kind: 'claims' }, query }),
  ];
  for (const { status, headers } of responses)
    expect([status, headers.get('cache-control')]).toEqual([200, 'private, no-store']);
});
