import { REPLAYED_HEADER } from '@lanyard/core/api';
import type { UserContext } from './context';

/** Runs `handleRequest` at most once for each Idempotency-Key of a POST. A refused request frees its key. */
export function runIdempotently(
  { store, user, reply }: UserContext,
  handleRequest: () => Promise<unknown>,
): Promise<unknown> {
  const { method, url, headers } = reply.request;
  if (method !== 'POST' || !headers['idempotency-key']) return handleRequest();

  const key = `${user.id} ${url} ${headers['idempotency-key']}`;
  const firstResponse = store.responseByIdempotencyKey.get(key);
  if (firstResponse) {
    reply.header(REPLAYED_HEADER, 'true');
    return firstResponse;
  }

  // Cloned because the stored record can be mutated before the request is repeated.
  const response = handleRequest().then((body) => structuredClone(body));
  store.responseByIdempotencyKey.set(key, response);
  response.catch(() => store.responseByIdempotencyKey.delete(key));
  return response;
}
