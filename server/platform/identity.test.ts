import { createServer } from 'node:http';
import { listen } from '@lanyard/dev/server/stand-ins/listen';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { entraIdentity } from './identity';

/** Publishes keys as Entra does, with no `alg`. */
async function startKeyEndpoint() {
  const endpoint = { keys: [], state: 'up' };
  const server = createServer(({ url }, response) => {
    const document = url.endsWith('/keys') ? { keys: endpoint.keys } : { jwks_uri: `${authority}/keys` };
    if (endpoint.state !== 'hanging')
      response.writeHead(endpoint.state === 'up' ? 200 : 503).end(JSON.stringify(document));
  });
  const authority = `http://127.0.0.1:${await listen(server)}`;
  onTestFinished(() => server.close().closeAllConnections());
  const identity = entraIdentity({ authority, tenantId: 'tenant', clientId: 'app' });

  async function signWithNewKey(alg = 'RS256') {
    const { publicKey, privateKey } = await generateKeyPair(alg);
    const kid = crypto.randomUUID();
    endpoint.keys = [{ ...(await exportJWK(publicKey)), kid }];
    return new SignJWT({ iss: identity.issuer, aud: 'app', tid: 'tenant', oid: 'object', nonce: 'nonce' })
      .setExpirationTime('1h')
      .setProtectedHeader({ alg, kid })
      .sign(privateKey);
  }
  return { endpoint, identity, signWithNewKey };
}

test('after a key rollover the new key passes and the old one does not', async () => {
  const { identity, signWithNewKey } = await startKeyEndpoint();
  const before = await signWithNewKey();
  await identity.verify(before);

  vi.setSystemTime(Date.now() + 60_000);
  onTestFinished(() => vi.useRealTimers());
  expect((await identity.verify(await signWithNewKey())).subject).toBe('tenant/object');
  await expect(identity.verify(before)).rejects.toThrow('could not be confirmed');
});

test.each(['RS512', 'PS256'])('a token signed with %s by a published key is refused', async (alg) => {
  const { identity, signWithNewKey } = await startKeyEndpoint();
  await expect(identity.verify(await signWithNewKey(alg))).rejects.toThrow('could not be confirmed');
});

test.each(['down', 'hanging'])(
  'a key endpoint that is %s is named as the cause, and sign-in then recovers',
  async (state) => {
    const { endpoint, identity, signWithNewKey } = await startKeyEndpoint();
    const token = await signWithNewKey();
    endpoint.state = state;
    await expect(identity.verify(token)).rejects.toThrow('Microsoft sign-in cannot be reached');
    endpoint.state = 'up';
    expect((await identity.verify(token)).subject).toBe('tenant/object');
  },
);
