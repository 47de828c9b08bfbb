import { gzipSync } from 'node:zlib';
import { API_PREFIX, routes } from '@lanyard/core/api';
import { pathTo } from '@lanyard/core/api/route';
import { IMPORT_COLUMNS, IMPORT_KINDS } from '@lanyard/core/rules/imports';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../access/fixtures';
import { getValidRequest, ROUTE_NAMES, sendRequest } from '../access/matrix';
import { IMAGE, type Scenario } from '../access/scenario';
import { isUserFacingMessage } from './messages';
import { STRINGS } from './values';

const MEGABYTE = 1024 * 1024;
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

const VALID_IMPORT_ROWS = {
  sites: { name: 'South Yard', lat: '1.25', lng: '103.82', radiusM: '300' },
  people: { email: 'new@example.com', displayName: 'New Starter' },
  entitlements: { email: 'person1@example.com', leaveType: 'Sick', entitledDays: '10' },
  holidays: { date: '2027-12-27', name: 'Year-end holiday' },
};

/** Sends `body` unencoded to the route's valid URL, and returns the status with the refusal. */
async function sendRawBody(scenario: Scenario, routeName, contentType: string, body: string | Buffer) {
  const { caller, input } = getValidRequest(scenario, routeName);
  const response = await fetch(scenario.company.url + API_PREFIX + pathTo(routes[routeName], input.params), {
    method: routes[routeName].method,
    headers: { authorization: `Bearer ${scenario.users[caller].token}`, 'content-type': contentType },
    body,
  });
  return { ...(await response.json()), status: response.status };
}

function expectRefusal({ status, message }, expectedStatus: number, label?: string) {
  expect(status, label).toBe(expectedStatus);
  expect(message, label).toSatisfy(isUserFacingMessage);
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function uploadInvalidPhoto({ users }: Scenario, bytes: Buffer | string) {
  return users.owner.refusal('uploadPhoto', { file: { name: 'receipt.jpg', bytes } });
}

test.for([
  ['truncated JSON', 400, 'application/json', '{"amount":'],
  ['bytes that are not UTF-8', 400, 'application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['a __proto__ key', 400, 'application/json', '{"__proto__":{"roles":["admin"]}}'],
  ['arrays nested 50,000 deep', 400, 'application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['form encoding', 415, 'application/x-www-form-urlencoded', 'amount=1'],
  ['plain text', 415, 'text/plain', '{}'],
])('every JSON route refuses %s with %i', async ([, status, contentType, body], { scenario }) => {
  for (const routeName of ROUTE_NAMES.filter((name) => routes[name].body))
    expectRefusal(await sendRawBody(scenario, routeName, contentType, body), status, routeName);
});

test('a JSON route refuses a multipart body, rather than reading it as empty', async ({ scenario }) => {
  for (const routeName of ROUTE_NAMES.filter((name) => routes[name].body))
    expectRefusal(await sendRawBody(scenario, routeName, MULTIPART_TYPE, '--b--\r\n'), 415, routeName);
});

test('a JSON body may have 1 MB, and not a byte more', async ({ scenario }) => {
  const sendBytes = (byteCount) =>
    sendRawBody(scenario, 'updatePolicy', 'application/json', '{}'.padEnd(byteCount));
  expect((await sendBytes(MEGABYTE)).status).toBe(200);
  expectRefusal(await sendBytes(MEGABYTE + 1), 413);
});

test.for([
  ['JSON', 415, 'application/json', '{}'],
  ['multipart without a boundary', 400, 'multipart/form-data', 'text'],
  ['multipart without a part', 400, MULTIPART_TYPE, '--b--\r\n'],
  ['a part that never ends', 400, MULTIPART_TYPE, `${PART_HEADER}text`],
])('every upload route refuses %s with %i', async ([, status, contentType, body], { scenario }) => {
  for (const routeName of ROUTE_NAMES.filter((name) => routes[name].upload))
    expectRefusal(await sendRawBody(scenario, routeName, contentType, body), status, routeName);
});

test('a path with broken percent-encoding is refused', async ({ scenario }) => {
  const response = await fetch(`${scenario.company.url}${API_PREFIX}/claims/%ed%a0`);
  expectRefusal({ ...(await response.json()), status: response.status }, 400);
});

test('an Idempotency-Key of more than 200 characters is refused', async ({ scenario }) => {
  const headers = { 'idempotency-key': 'k'.repeat(201) };
  expectRefusal(await scenario.users.owner.refusal('createClaim', { headers }), 400);
});

test.for([
  ['a PDF', () => '%PDF-1.7\n'],
  ['a compressed SVG', () => gzipSync(SVG)],
  ['a GIF', () => createImage(9, 9).gif().toBuffer()],
  ['a TIFF', () => createImage(9, 9).tiff().toBuffer()],
  ['a JPEG signature followed by text', () => Buffer.concat([IMAGE.subarray(0, 4), Buffer.from(SVG)])],
])('%s is refused as a photo', async ([, createFile], { scenario }) => {
  expectRefusal(await uploadInvalidPhoto(scenario, await createFile()), 415);
});

test.for(['jpeg', 'png', 'webp'])('a %s image is accepted as a photo', async (format, { scenario }) => {
  const file = { name: 'receipt', bytes: await createImage(9, 9).toFormat(format).toBuffer() };
  expect((await sendRequest(scenario, 'owner', 'uploadPhoto', { file })).status).toBe(200);
});

test('an image of more than 50 megapixels is refused', async ({ scenario }) => {
  const refusal = await uploadInvalidPhoto(scenario, await createImage(10_000, 5001).jpeg().toBuffer());
  expect(refusal).toMatchObject({ status: 413, message: 'This image has more than 50 megapixels' });
});

test('a photo of more than 10 MB is refused', async ({ scenario }) => {
  const refusal = await uploadInvalidPhoto(scenario, Buffer.concat([IMAGE], 10 * MEGABYTE + 1));
  expect(refusal).toMatchObject({ status: 413, message: 'This file is larger than 10 MB' });
});

test.for(IMPORT_KINDS)(
  'an import of %s never fails with a 5xx on one extreme cell',
  async (kind, { scenario }) => {
    const columns = Object.entries(IMPORT_COLUMNS[kind]);
    function importRow(row) {
      const bytes = Papa.unparse([
        columns.map(([, { heading }]) => heading),
        columns.map(([key]) => row[key]),
      ]);
      const input = { params: { kind }, query: { commit: 'true' }, file: { name: 'file.csv', bytes } };
      return sendRequest(scenario, 'admin', 'importFile', input);
    }

    expect(JSON.parse((await importRow(VALID_IMPORT_ROWS[kind])).text).saved).toBe(true);
    for (const [key] of columns) {
      for (const cell of [...STRINGS, '2027-02-30', '9999-12-31']) {
        const { status } = await importRow({ ...VALID_IMPORT_ROWS[kind], [key]: cell });
        expect.soft(status, `${key} = ${cell.slice(0, 30)}`).toBeLessThan(500);
      }
    }
  },
);
