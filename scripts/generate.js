// Bundles each src/pages/<name>.page.ts into the string module src/generated/<name>Script.ts, and writes what About
// shows beside them.
// Metro, Vite, Vitest, Jest and the type check all call this first, so a page cannot fall behind the source.
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const { version } = require('../package.json');
const { collectLicences } = require('./licences');

const PAGES = join(__dirname, '../src/pages');
const GENERATED = join(__dirname, '../src/generated');
const PAGE_SUFFIX = '.page.ts';

function writeModule(name, type, value) {
  const file = join(GENERATED, `${name}.ts`);
  const text = `// Made by scripts/generate.js. Do not edit.\nexport const ${name}: ${type} = ${JSON.stringify(value)};\n`;
  // An unchanged file is left alone, so that watchers stay quiet.
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

function bundlePage(file) {
  return buildSync({
    entryPoints: [join(PAGES, file)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari15', 'chrome80'],
    loader: { '.css': 'text' },
  }).outputFiles[0].text;
}

function generate() {
  mkdirSync(GENERATED, { recursive: true });
  writeModule('version', 'string', version);
  writeModule('licences', '{ name: string; licence: string; text: string }[]', collectLicences());
  for (const file of readdirSync(PAGES).filter((name) => name.endsWith(PAGE_SUFFIX))) {
    writeModule(`${file.slice(0, -PAGE_SUFFIX.length)}Script`, 'string', bundlePage(file));
  }
}

if (require.main === module) generate();

module.exports = { generate };
