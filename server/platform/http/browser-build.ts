import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { NOT_FOUND } from '@lanyard/core/rules/refusal';
import type { FastifyInstance } from 'fastify';

interface BrowserBuild {
  folder: string;
  /** The page fetches its discovery document and its ID token from there. */
  issuer: string;
}

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

export async function browserBuild(pages: FastifyInstance, { folder, issuer }: BrowserBuild): Promise<void> {
  await pages.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', new URL(issuer).origin],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // The sign-in window has to reach the page that opened it.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'strict-origin' },
  });
  await pages.register(serveStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  pages.setNotFoundHandler(({ method, headers }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(NOT_FOUND),
  );
}
