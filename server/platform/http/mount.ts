import { routes, type RouteName, type Routes } from '@lanyard/core/api';
import { readInput } from '@lanyard/core/api/exchange';
import type { Route } from '@lanyard/core/api/route';
import { Refused } from '@lanyard/core/rules/refusal';
import type { FastifyInstance } from 'fastify';
import { beginCall, type Call, type Services } from '../call';
import { admit } from './credentials';
import { JSON_REQUIRED } from './failures';
import { readUpload, sendDownload } from './files';
import type { Download, Handlers, OpenCall, UploadCall } from './handlers';
import { commitOnce } from './idempotency';
import { rateLimitOf } from './rate-limits';

declare module 'fastify' {
  interface FastifyContextConfig {
    routeName?: RouteName;
  }
}

type Handler = (call: Call, input: object) => Promise<unknown>;

export function mountRoutes(api: FastifyInstance, services: Services, handlers: Handlers<Routes>): void {
  for (const routeName of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[routeName];
    const handler = handlers[routeName] as unknown as Handler;
    api.route({
      method: route.method,
      url: route.path,
      config: { routeName, rateLimit: rateLimitOf(route) },
      async handler(_, reply) {
        reply.header('cache-control', 'private, no-store');
        const answer = await serve(route, handler, { reply, ...beginCall(services) });
        return route.answer === 'file' ? sendDownload(reply, answer as Download) : answer;
      },
    });
  }
}

async function serve(route: Route, handler: Handler, open: OpenCall): Promise<unknown> {
  const { request } = open.reply;
  // A multipart request has no `body`, so a JSON route would run with all its defaults.
  if (route.body && request.isMultipart()) throw new Refused(JSON_REQUIRED);
  if (route.access === 'anyone') return handler(open, readInput(route, request));

  const call = await admit(open, route.access);
  const input = readInput(route, request);
  if (route.method === 'GET' || route.access === 'any-session') return handler(call, input);
  if (!route.upload) return commitOnce(call, call.reply, (inside) => handler(inside, input));

  const uploadCall: UploadCall = { ...call, commit: (work) => commitOnce(call, call.reply, work) };
  return handler(uploadCall, { ...input, file: await readUpload(request, route.upload.maxBytes) });
}
