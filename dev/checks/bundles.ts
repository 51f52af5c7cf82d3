// Builds both release bundles and compiles them with the app's Hermes: node dev/run.mjs dev/checks/bundles.ts.
// Their source maps must show nothing of the project but index.js, its manifests and src/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { PLATFORMS, reactNative } from './reactNative';

const FOLDER = 'build/bundles';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const SHIPPED = /^(__prelude__$|index\.js$|(app|package)\.json$|node_modules\/|src\/(?!.*\.test\.))/;
const PREVIEW_LIBRARIES = /^node_modules\/(react-dom|react-native-web|html2canvas-pro)\//;

mkdirSync(FOLDER, { recursive: true });
for (const platform of PLATFORMS) {
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map((type) => `${FOLDER}/${platform}.${type}`);
  reactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': map,
    'assets-dest': `${FOLDER}/${platform}`,
  });
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

  const { sections } = JSON.parse(readFileSync(map, 'utf8')) as { sections: { map: { sources: string[] } }[] };
  const paths = sections.flatMap((section) => section.map.sources).map((source) => relative('.', source));
  assert.ok(paths.includes('src/prices/bitstamp.ts'), `The ${platform} bundle lacks the real price source.`);
  const strays = paths.filter((path) => !SHIPPED.test(path) || PREVIEW_LIBRARIES.test(path));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}.`);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${paths.length} modules, none from dev/; ${megabytes} MB of bytecode`);
}
