import { setTimeout as sleep } from 'node:timers/promises';
import { routes, type RouteName } from '@lanyard/core/api';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { NO_SESSION } from '@lanyard/core/rules/sign-in';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const FAULT_PATH = '/fake/fault';

const faultSchema = z.strictObject({
  /** Delays the response after the handler has run, so a client can time out on a write that succeeded. */
  delayMs: z.int().min(0).max(600_000).optional(),
  /** Sent instead of running the handler. 401 does not apply to routes that need no session. */
  status: z.union([z.literal(401), z.int().min(500).max(599)], 'status must be 401 or 500 to 599').optional(),
  /** Default: every route. */
  route: z.enum(Object.keys(routes) as RouteName[], 'route must be a name from the route table').optional(),
  /** The number of requests to affect. Default: all, until the fault is replaced. */
  count: z.int().min(1).optional(),
});
export type Fault = z.output<typeof faultSchema>;

function matchesRoute({ route, status }: Fault, routeName: RouteName): boolean {
  if (status === 401 && routes[routeName].access === 'anyone') return false;
  return route === undefined || route === routeName;
}

/** Adds `PUT /fake/fault`, whose body replaces the active fault. The body `{}` clears it. */
export function addFaultInjection(app: FastifyInstance): void {
  let activeFault: Fault = {};
  let remainingCount = 0;
  const delayMsByRequest = new WeakMap<FastifyRequest, number>();

  app.put(FAULT_PATH, ({ body }) => {
    const { data: fault, error } = faultSchema.safeParse(body);
    if (error) throw new Refused(refuse('malformed', z.prettifyError(error)));
    activeFault = fault;
    remainingCount = fault.count ?? Infinity;
    return fault;
  });

  app.addHook('preHandler', async (request, reply) => {
    const { routeName } = request.routeOptions.config;
    if (!routeName || remainingCount === 0 || !matchesRoute(activeFault, routeName)) return;
    remainingCount -= 1;
    const { delayMs, status } = activeFault;
    if (delayMs) delayMsByRequest.set(request, delayMs);
    // A 5xx has a plain-text body, as from a proxy, so the app shows its own message.
    if (status) await reply.code(status).send(status === 401 ? NO_SESSION : `Injected status ${status}`);
  });

  app.addHook('onSend', async (request) => {
    const delayMs = delayMsByRequest.get(request);
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
  });
}
