import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    globalSetup: 'test/server/template.ts',
    isolate: false,
    // More workers can exceed PostgreSQL's default `max_connections` of 100.
    maxWorkers: 3,
    onConsoleLog: (line) => !line.startsWith('oidc-provider WARNING'),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
