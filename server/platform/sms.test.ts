import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listen } from '@lanyard/dev/server/stand-ins/listen';
import { expect, onTestFinished, test } from 'vitest';
import { smsGateway } from './sms';

async function sendThrough(encoding, status = 202) {
  let received;
  const server = createServer(async (request, response) => {
    received = {
      method: request.method,
      url: request.url,
      authorization: request.headers.authorization,
      body: await text(request),
    };
    if (status) response.writeHead(status).end(request.url);
  });
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${await listen(server)}/send?user=me`;
  await smsGateway({
    url,
    encoding,
    toField: 'To',
    textField: 'Body',
    fields: { From: 'Works' },
    authorization: 'Basic abc',
  }).send('+6581230001', '123456 & more');
  return received;
}

const PAIRS = 'From=Works&To=%2B6581230001&Body=123456+%26+more';

test.each([
  ['json', { method: 'POST', body: '{"From":"Works","To":"+6581230001","Body":"123456 & more"}' }],
  ['form', { method: 'POST', body: PAIRS }],
  ['query', { method: 'GET', url: `/send?user=me&${PAIRS}` }],
])('as %s, the number keeps its plus and the text stays text', async (encoding, request) => {
  expect(await sendThrough(encoding)).toMatchObject({ ...request, authorization: 'Basic abc' });
});

test('a refusal and a silence each give a reason that does not hold the code', async () => {
  await expect(sendThrough('query', 403)).rejects.toThrow(/^The SMS gateway answered with status 403$/);
  await expect(sendThrough('query', null)).rejects.toThrow(/^The SMS gateway did not answer$/);
});
