import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from './package.json';

const BROWSER_BUILD = '../mobile/dist';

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

// Compressed once here, so that the server spends nothing on it.
for (const name of await readdir(BROWSER_BUILD, { recursive: true })) {
  const file = join(BROWSER_BUILD, name);
  if (/\.(js|css|ttf)$/.test(name))
    await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
}
