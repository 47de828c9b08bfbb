import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@lanyard/')),
});
await cp('platform/database/migrations', 'dist/migrations', { recursive: true });
