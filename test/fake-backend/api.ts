import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { REPLAYED_HEADER, routes, type RouteName } from '@lanyard/core/api';
import { readInput } from '@lanyard/core/api/exchange';
import type { Route } from '@lanyard/core/api/route';
import { dayOf } from '@lanyard/core/rules/calendar';
import { NOT_FOUND, refuse } from '@lanyard/core/rules/refusal';
import { instantAt } from '@lanyard/server/platform/call';
import { readUpload, sendDownload } from '@lanyard/server/platform/http/files';
import type { Download } from '@lanyard/server/platform/http/handlers';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { FakeServices, PublicContext } from './context';
import { handlers } from './handlers';
import { runIdempotently } from './idempotency';
import { authenticateRequest } from './sessions';

const NOT_IMPLEMENTED = refuse('not_implemented', 'The fake backend does not have this. Use npm run dev');

/** The origins that CORS allows: a browser build served on any loopback port. */
export const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const HTTP_METHODS: Route['method'][] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

type Handler = (context: PublicContext, input: object) => unknown;

/** Mounts every route in the route table. A route with no entry in `handlers` responds 501. */
export async function mountFakeApi(
  api: FastifyInstance,
  { services }: { services: FakeServices },
): Promise<void> {
  await api.register(cors, {
    origin: LOOPBACK_ORIGIN,
    credentials: true,
    methods: HTTP_METHODS,
    exposedHeaders: [REPLAYED_HEADER],
  });
  await api.register(cookie);
  await api.register(multipart);
  api.route({ method: HTTP_METHODS, url: '/*', handler: (_, reply) => reply.code(404).send(NOT_FOUND) });

  for (const routeName of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[routeName];
    const handler = handlers[routeName] as Handler | undefined;
    api.route({
      method: route.method,
      url: route.path,
      config: { routeName },
      async handler(_, reply) {
        if (!handler) return reply.code(501).send(NOT_IMPLEMENTED);
        const result = await runHandler(route, handler, createContext(services, reply));
        return route.answer === 'file' ? sendDownload(reply, result as Download) : route.answer.parse(result);
      },
    });
  }
}

function createContext(services: FakeServices, reply: FastifyReply): PublicContext {
  const nowMs = services.clock();
  const now = instantAt(nowMs, services.company);
  return { ...services, nowMs, now, today: dayOf(now), reply };
}

async function runHandler(route: Route, handler: Handler, publicContext: PublicContext): Promise<unknown> {
  const { request } = publicContext.reply;
  if (route.access === 'anyone') return handler(publicContext, readInput(route, request));

  const userContext = authenticateRequest(publicContext, route.access);
  const input = readInput(route, request);
  const file = route.upload && (await readUpload(request, route.upload.maxBytes));
  return runIdempotently(userContext, async () => handler(userContext, { ...input, file }));
}
