import { API_PREFIX, REPLAYED_HEADER, routes, type RouteName, type Routes } from '@lanyard/core/api';
import { pathTo, type Answered, type Route, type Sent } from '@lanyard/core/api/route';
import { refuse, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import { CODE_REQUIRED, NO_SESSION } from '@lanyard/core/rules/sign-in';
import axios, { type AxiosError } from 'axios';
import { TIMEOUT_MS } from '@/constants/timing';
import { setOnline } from '@/stores/connection';
import { endSession, lockSession, useSession } from '@/stores/session';
import { device } from './device';
import type { FilePart } from './photo-store';

export type Input<Name extends RouteName> = Sent<Routes[Name], FilePart>;
export type Answer<Name extends RouteName> = Answered<Routes[Name], never>;

export interface CallOptions {
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
  /** Called when the response is the stored one of an earlier request with the same `idempotencyKey`. */
  onReplay?: () => void;
}

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: FilePart;
}

export const OFFLINE = refuse('offline', 'Lanyard cannot be reached. Check your signal and try again');
const TIMED_OUT = refuse(
  'timeout',
  `No answer came in ${TIMEOUT_MS / 1000} seconds. It is safe to try again`,
);
const SERVER_FAULT = refuse('server_error', 'Something went wrong on our side. Try again shortly');

/** Whether a write that failed with `refusal` may have been applied on the server. */
export function isOutcomeUnknown({ code }: Refusal): boolean {
  return [OFFLINE.code, TIMED_OUT.code, SERVER_FAULT.code].includes(code);
}

/** Where a route is and how to be let in, also for what fetches by itself: an image, a download. */
export function addressOf<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
): { uri: string; headers?: Record<string, string> } {
  const { params, query } = input as Parts;
  const { token } = useSession.getState();
  const uri = axios.getUri({
    url: device().apiUrl + API_PREFIX + pathTo(routes[name], params),
    params: query,
  });
  return token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
}

/** Calls a route by its name. Whatever goes wrong is thrown as a refusal that is fit to show. */
export async function api<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  { idempotencyKey, onProgress, onReplay }: CallOptions = {},
): Promise<Answer<Name>> {
  const route: Route = routes[name];
  const { body = {}, file } = input as Parts;
  const { uri, headers } = addressOf(name, input);
  const { epoch } = useSession.getState();
  try {
    const { data, headers: responseHeaders } = await axios.request({
      url: uri,
      method: route.method,
      headers: { ...headers, 'Idempotency-Key': idempotencyKey },
      data: route.method === 'GET' ? undefined : file ? asForm(file) : body,
      timeout: TIMEOUT_MS,
      withCredentials: device().vault.usesCookie,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    // A guest network answers every address with its own page.
    if (typeof data !== 'object') throw new Error('The answer is not the backend’s');
    setOnline(true);
    if (responseHeaders[REPLAYED_HEADER] === 'true') onReplay?.();
    return data as Answer<Name>;
  } catch (error) {
    const refusal = readFailure(error as AxiosError<Partial<Refusal> | null>);
    if (refusal !== TIMED_OUT) setOnline(refusal !== OFFLINE);
    else if (name === 'getHealth') setOnline(false);
    else probeBackend();
    // An answer to an earlier session says nothing about this one.
    if (route.access !== 'anyone' && epoch === useSession.getState().epoch) followSession(refusal);
    throw new Refused(refusal);
  }
}

/** Finds out whether the backend answers. The result lands in the connection store. */
export function probeBackend(): void {
  api('getHealth', {}).catch(() => undefined);
}

function asForm(file: FilePart): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

function readFailure({ response, code }: AxiosError<Partial<Refusal> | null>): Refusal {
  if (!response) return code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? TIMED_OUT : OFFLINE;
  if (response.data?.code && response.data.message) return response.data as Refusal;
  if (response.status === 401) return NO_SESSION;
  // These come from a proxy whose backend is down.
  return [502, 503, 504].includes(response.status) ? OFFLINE : SERVER_FAULT;
}

function followSession({ code, message }: Refusal): void {
  if (code === NO_SESSION.code) endSession(message);
  if (code === CODE_REQUIRED.code) lockSession();
}
