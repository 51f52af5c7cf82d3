// Runs a TypeScript script of this folder: node dev/run.mjs <script> [arguments].
// It is bundled first, as the app's workers are, so that timings do not include a loader's cost for each import.
import { mkdirSync, rmSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { buildSync } from 'esbuild';

import { generate } from '../scripts/generate.js';

const [script] = process.argv.splice(2, 1);
const folder = fileURLToPath(new URL('../node_modules/.cache/scripts/', import.meta.url));
const outfile = `${folder}${process.pid}.mjs`;

generate();
mkdirSync(folder, { recursive: true });
process.on('exit', () => rmSync(outfile, { force: true }));
buildSync({
  entryPoints: [script],
  outfile,
  bundle: true,
  minifySyntax: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
});
await import(pathToFileURL(outfile));
