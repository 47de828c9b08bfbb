import type { Attempt } from '@lanyard/core/api/auth';
import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@lanyard/core/rules/addresses';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
  TokenError,
} from 'expo-auth-session';
import { Platform } from 'react-native';
import { TIMEOUT_MS } from '@/constants/timing';
import { withTimeout } from '@/utils/timeout';

/** Opens the sign-in sheet, and gives the ID token, or null when the sheet was closed. */
export type OpenSheet = () => Promise<string | null>;

export interface WorkAccountService {
  /** Done ahead of the tap, since a browser blocks a window that opens long after one. */
  prepare(attempt: Attempt): Promise<OpenSheet>;
}

function failing(message: string): () => never {
  return () => {
    throw new Refused(refuse('sign_in_failed', message));
  };
}

const unreachable = failing('Microsoft sign-in cannot be reached. Check your signal and try again');
const blocked = failing(
  Platform.OS === 'web'
    ? 'The sign-in window could not open. Allow pop-ups for Lanyard and try again'
    : 'The sign-in page could not open. Check that this phone has a web browser and try again',
);
const turnedAway = failing('Microsoft did not accept this sign-in. Try again, or ask IT support');

export const browserSheetSignIn: WorkAccountService = {
  async prepare({ issuer, clientId, nonce }) {
    const discovery = await withTimeout(fetchDiscoveryAsync(issuer), TIMEOUT_MS).catch(unreachable);
    const redirectUri = makeRedirectUri({
      native: `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`,
      path: SIGN_IN_RETURN_PATH,
    });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile'],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce },
    });
    const url = await request.makeAuthUrlAsync(discovery);

    return async () => {
      const result = await request.promptAsync(discovery, { url }).catch(blocked);
      if (result.type === 'error') turnedAway();
      if (result.type !== 'success') return null;

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const exchange = { clientId, redirectUri, code: result.params.code ?? '', extraParams };
      const { idToken } = await withTimeout(exchangeCodeAsync(exchange, discovery), TIMEOUT_MS).catch(
        (error: unknown) => (error instanceof TokenError ? turnedAway() : unreachable()),
      );
      return idToken ?? turnedAway();
    };
  },
};
