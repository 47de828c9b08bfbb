import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const BROWSER_BUILD_DIRECTORY = 'mobile/dist';

// @fastify/static serves these `.gz` files through its `preCompressed` option.
for (const fileName of await readdir(BROWSER_BUILD_DIRECTORY, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(fileName)) continue;
  const path = join(BROWSER_BUILD_DIRECTORY, fileName);
  await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
}
