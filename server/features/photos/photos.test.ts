import { readdir } from 'node:fs/promises';
import { test } from '@lanyard/test/server/fixtures';
import { draftClaim, ON_SITE, uploadPhoto } from '@lanyard/test/server/steps';
import sharp from 'sharp';
import { expect } from 'vitest';

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a sideways photo with GPS tags is stored upright and without them', async ({ team: { staff } }) => {
  const sideways = await canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 18/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { id, width, height } = await uploadPhoto(staff, sideways);
  const stored = await sharp(await staff.call('getPhoto', { params: { id } })).metadata();

  expect(stored).toMatchObject({ width, height });
  expect(height / width).toBeCloseTo(4 / 3);
  expect(stored.exif).toBeUndefined();
  const thumb = await staff.call('getPhoto', { params: { id }, query: { size: 'thumb' } });
  expect((await sharp(thumb).metadata()).height).toBe(320);
});

test('text, SVG and half a JPEG are refused', async ({ team: { staff } }) => {
  const jpeg = await canvas(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'a receipt', svg, jpeg.subarray(0, jpeg.length / 2)]) {
    expect((await staff.refusal('uploadPhoto', { file: { name: 'receipt.jpg', bytes } })).status).toBe(415);
  }
});

test('a receipt opens for the manager only while its claim is not a draft', async ({ company, team }) => {
  const { id, photoIds } = await draftClaim(team.staff);
  const statusFor = async (person) => (await person.send('getPhoto', { params: { id: photoIds[0] } })).status;
  expect(await statusFor(team.manager)).toBe(404);

  await team.staff.call('submitClaim', { params: { id }, body: ON_SITE });
  const admin = await company.hire({ roles: ['admin'] });
  expect(await Promise.all([team.manager, team.finance, admin, company.stranger].map(statusFor))).toEqual([
    200, 404, 404, 401,
  ]);

  await team.staff.call('withdrawClaim', { params: { id } });
  expect(await statusFor(team.manager)).toBe(404);
});

test('an upload repeated with the same Idempotency-Key stores its files once', async ({ company, team }) => {
  const file = { name: 'receipt.jpg', bytes: await canvas(32, 32).jpeg().toBuffer() };
  const input = { file, headers: { 'idempotency-key': 'upload-1' } };

  const { storageKey } = await team.staff.call('uploadPhoto', input);
  await team.staff.call('uploadPhoto', input);

  const paths = await readdir(company.mediaDir, { recursive: true });
  expect(paths.filter((path) => path.endsWith('.jpg')).sort()).toEqual([
    `${storageKey}.full.jpg`,
    `${storageKey}.thumb.jpg`,
  ]);
});
