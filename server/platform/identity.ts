import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export interface WorkAccount {
  /** Tenant and object id: the one thing about an account that never changes. */
  subject: string;
  signInName: string | null;
  isGuest: boolean;
  nonce: string;
}

export interface IdentityProvider {
  issuer: string;
  clientId: string;
  verify(idToken: string): Promise<WorkAccount>;
}

export interface EntraSettings {
  authority: string;
  tenantId: string;
  clientId: string;
}

export const SIGN_IN_FAILED = refuse(
  'sign_in_failed',
  'Your work account could not be confirmed. Sign in again',
);
const PROVIDER_DOWN = refuse(
  'unavailable',
  'Microsoft sign-in cannot be reached right now. Try again shortly',
);

const TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_S = 60;

export function entraIdentity({ authority, tenantId, clientId }: EntraSettings): IdentityProvider {
  const issuer = `${authority}/${tenantId}/v2.0`;
  const findKey = signingKeys(issuer);
  const claims = z.object({
    tid: z.literal(tenantId),
    oid: z.string().min(1),
    // The provider signs whichever nonce the client sends, including one that PostgreSQL cannot store.
    nonce: z.string().regex(/^[\w-]+$/),
    preferred_username: z.string().optional(),
    idp: z.string().optional(),
  });

  return {
    issuer,
    clientId,
    async verify(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, findKey, {
          issuer,
          audience: clientId,
          algorithms: ['RS256'],
          requiredClaims: ['exp'],
          clockTolerance: CLOCK_TOLERANCE_S,
        });
        const {
          tid,
          oid,
          nonce,
          preferred_username: signInName = null,
          idp = issuer,
        } = claims.parse(payload);
        return { subject: `${tid}/${oid}`, signInName, isGuest: idp !== issuer, nonce };
      } catch (error) {
        throw error instanceof Refused ? error : new Refused(SIGN_IN_FAILED);
      }
    },
  };
}

/** Discovery waits for the first sign-in, so the server starts while the provider is down. */
function signingKeys(issuer: string): JWTVerifyGetKey {
  let keys: JWTVerifyGetKey | undefined;
  return async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (error) {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw new Refused(isUnknownKey ? SIGN_IN_FAILED : PROVIDER_DOWN);
    }
  };
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const answer = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { jwks_uri: address } = z.object({ jwks_uri: z.url() }).parse(await answer.json());
  return createRemoteJWKSet(new URL(address), { timeoutDuration: TIMEOUT_MS });
}
