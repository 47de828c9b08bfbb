import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@lanyard/core/rules/addresses';
import type { EntraSettings } from '@lanyard/server/platform/identity';
import escapeHtml from 'escape-html';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import Provider, { interactionPolicy, type Configuration } from 'oidc-provider';
import { v5 as idFromName } from 'uuid';
import { listen, LOOPBACK } from './listen';
import { page } from './page';

const TENANT_ID = '5f0c1a7e-0000-4000-8000-00000000dec0';
const CLIENT_ID = 'c11e0a7e-0000-4000-8000-00000000dec0';
const ISSUER_PATH = `/${TENANT_ID}/v2.0`;

// One key per process: RSA key generation takes longer than most tests that start a provider.
const { privateKey } = await generateKeyPair('RS256', { extractable: true });

export interface TestLogin {
  email: string;
  displayName: string;
  note?: string;
}

export interface RunningProvider {
  settings: EntraSettings;
  /** An ID token for a caller with no browser, as the provider would issue it but for `changes`. */
  idTokenFor(email: string, changes: JWTPayload): Promise<string>;
  close(): void;
}

/** The claims by which Entra ID names an account. */
function claimsOf(email: string): { sub: string } & JWTPayload {
  return {
    sub: email,
    tid: TENANT_ID,
    oid: idFromName(email.toLowerCase(), TENANT_ID),
    preferred_username: email,
  };
}

function configuration(signingKey: object): Configuration {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);
  const returnTo = [`${APP_SCHEME}://`, 'http://localhost/', `http://${LOOPBACK}/`];
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        // A native client may return to any port on loopback, which also serves the browser build.
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: returnTo.map((base) => base + SIGN_IN_RETURN_PATH),
      },
    ],
    jwks: { keys: [signingKey] },
    cookies: { keys: [crypto.randomUUID()], long: { sameSite: 'lax' } },
    claims: { openid: ['sub', 'tid'], profile: ['oid', 'preferred_username'] },
    conformIdTokenClaims: false,
    clientBasedCORS: () => true,
    findAccount: (_, email) => ({ accountId: email, claims: () => claimsOf(email) }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy, url: (_, { uid }) => `/logins/${uid}` },
    ttl: { AccessToken: 3600, Grant: 3600, IdToken: 3600, Interaction: 3600, Session: 3600 },
  };
}

function loginsPage(logins: readonly TestLogin[]): string {
  const buttons = logins.map(
    ({ email, displayName, note = email }) =>
      `<button name="email" value="${escapeHtml(email)}"><b>${escapeHtml(displayName)}</b><br><small>${escapeHtml(note)}</small></button>`,
  );
  return page(
    'Test logins',
    `<p>This page stands in for Microsoft sign-in.</p><form>${buttons.join('')}</form>`,
  );
}

/** A real OpenID Connect server whose tokens have the shape of Entra's, with a page of test logins. */
export async function startIdentityProvider(
  logins: () => Promise<readonly TestLogin[]>,
  host = LOOPBACK,
): Promise<RunningProvider> {
  const server = createServer();
  const authority = `http://${host}:${await listen(server, host)}`;
  const kid = crypto.randomUUID();
  const signingKey = { ...(await exportJWK(privateKey)), kid };
  const issuer = authority + ISSUER_PATH;
  let started: Provider | undefined;

  async function chooseLogin(
    provider: Provider,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const accountId = new URL(request.url ?? '', authority).searchParams.get('email');
    if (!accountId)
      return void response.setHeader('content-type', 'text/html').end(loginsPage(await logins()));

    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid profile');
    const result = { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  }

  server.on('request', (request, response) => {
    const provider = (started ??= new Provider(issuer, configuration(signingKey)));
    const { url = '' } = request;
    if (url.startsWith(ISSUER_PATH)) {
      void provider.callback()(
        Object.assign(request, { originalUrl: url, url: url.slice(ISSUER_PATH.length) }),
        response,
      );
    } else {
      chooseLogin(provider, request, response).catch(() =>
        response.writeHead(400).end('Start again from the app.'),
      );
    }
  });

  return {
    settings: { authority, tenantId: TENANT_ID, clientId: CLIENT_ID },
    idTokenFor: (email, changes) =>
      new SignJWT({
        iss: issuer,
        aud: CLIENT_ID,
        exp: Date.now() / 1000 + 3600,
        ...claimsOf(email),
        ...changes,
      })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey),
    close: () => server.close().closeAllConnections(),
  };
}
