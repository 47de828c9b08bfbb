import type { ServerOptions } from 'node:https';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { API_PREFIX } from '@lanyard/core/api';
import { NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { handlers } from './features';
import type { Services } from './platform/call';
import { answerFailure } from './platform/http/failures';
import { mountRoutes } from './platform/http/mount';
import { openApiOptions } from './platform/http/openapi';

export interface Transport {
  https?: ServerOptions;
  trustProxy?: string;
}

// @fastify/helmet would parse its options again on every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

/** The API, built from the services that an entry point hands in. The entry point adds the pages. */
export async function buildApp(services: Services, transport: Transport = {}): Promise<FastifyInstance> {
  const app = Fastify({
    ...transport,
    loggerInstance: services.log,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerFailure,
  });
  app.setErrorHandler(answerFailure);

  await app.register(
    async (api) => {
      api.addHook('onRequest', (request, reply, done) =>
        setSecurityHeaders(request.raw, reply.raw, () => done()),
      );
      await api.register(cookie);
      await api.register(multipart);
      await api.register(rateLimit, { global: false });
      await api.register(swagger, openApiOptions);
      acceptEmptyJson(api);
      api.all('/*', () => Promise.reject(new Refused(NOT_FOUND)));
      mountRoutes(api, services, handlers);
    },
    { prefix: API_PREFIX },
  );
  return app;
}

/** Many clients name JSON on every POST, also on one that sends nothing. */
function acceptEmptyJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parse(request, body || '{}', done),
  );
}
