import * as SecureStore from 'expo-secure-store';

export interface TokenVault {
  /** The server keeps the token in a cookie that no script can read, and the app never sees it. */
  usesCookie: boolean;
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureVault: TokenVault = {
  usesCookie: false,
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS),
};

export const cookieVault: TokenVault = {
  usesCookie: true,
  read: async () => null,
  write: async () => undefined,
};
