/** Traffic to loopback never leaves the machine, so it alone may go without TLS. */
export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[::1\]|::1)$/i.test(hostname);
}

export function isEncryptedOrLocal(url: string): boolean {
  const plainHost = /^http:\/\/([^/]+?)(:\d+)?(\/|$)/i.exec(url)?.[1];
  return plainHost ? isLoopback(plainHost) : /^https:\/\//i.test(url);
}

/** The phone app's URL scheme, and the path under it to which sign-in returns. */
export const APP_SCHEME = 'app.lanyard.staff';
export const SIGN_IN_RETURN_PATH = 'auth/callback';
