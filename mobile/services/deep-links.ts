import { SIGN_IN_RETURN_PATH } from '@lanyard/core/rules/addresses';
import { Linking } from 'react-native';

// The navigator is mounted only while a user is signed in. React Navigation's default link handling would
// lose a link that arrives before that, and would reopen the launch link after every sign-in.

type UrlListener = (url: string) => void;

let pendingUrl: string | null = null;
let navigatorListener: UrlListener | null = null;

function handleUrl(url: string | null): void {
  if (!url || url.includes(SIGN_IN_RETURN_PATH)) return;
  if (navigatorListener) navigatorListener(url);
  else pendingUrl = url;
}

/** Receives the launch link and all later links. Returns the function that stops listening. */
export function watchDeepLinks(): () => void {
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

/** Returns the last link that arrived while no navigator was mounted. */
export function getPendingDeepLink(): string | null {
  return pendingUrl;
}

/** Called by the navigator once it has mounted, and has therefore opened the pending link. */
export function subscribeToDeepLinks(listener: UrlListener): () => void {
  pendingUrl = null;
  navigatorListener = listener;
  return () => {
    navigatorListener = null;
  };
}
