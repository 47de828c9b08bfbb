import type { z } from 'zod';
import { NOT_FOUND, Refused, type Refusal } from '../rules/refusal';
import { INPUT_PARTS, type Route } from './route';

const HTTP_STATUSES: Record<string, number> = {
  malformed: 400,
  no_session: 401,
  sign_in_failed: 401,
  challenge_ended: 401,
  forbidden: 403,
  code_required: 403,
  not_registered: 403,
  not_found: 404,
  changed: 409,
  too_large: 413,
  unsupported_type: 415,
  locked: 423,
  too_many: 429,
  server_error: 500,
  unavailable: 503,
};

/** Any code that is not listed is a rule's refusal. */
export function httpStatusOf({ code }: Refusal): number {
  return HTTP_STATUSES[code] ?? 422;
}

/** Replaces zod's own wording where a schema gives no message, as for a body that is not an object. */
const DEFAULT_MESSAGE = 'This request is not complete';

type Parts = Partial<Record<(typeof INPUT_PARTS)[number], unknown>>;

/** Passes each part of a request through the route's schema for it. */
export function readInput(route: Route, raw: Parts): Parts {
  const input: Parts = {};
  for (const part of INPUT_PARTS) {
    const result = route[part]?.safeParse(raw[part] ?? {}, { error: () => DEFAULT_MESSAGE });
    if (result?.error) throw new Refused(part === 'params' ? NOT_FOUND : malformed(result.error));
    if (result) input[part] = result.data;
  }
  return input;
}

const MOST_FAULTS_NAMED = 20;

function malformed({ issues }: z.ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_FAULTS_NAMED)) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  return { code: 'malformed', message: issues[0]?.message ?? DEFAULT_MESSAGE, fields };
}
