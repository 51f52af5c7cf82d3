const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');

function licenceText(folder) {
  const files = readdirSync(folder).filter((name) => /^licen[cs]e/i.test(name));
  // Hard-wrapped lines are joined, so that a phone can wrap them itself.
  return files
    .map((name) =>
      readFileSync(join(folder, name), 'utf8')
        .trim()
        .replace(/(\S) *\r?\n *(?=\S)/g, '$1 '),
    )
    .join('\n\n');
}

/** The app's dependencies and theirs, each with its licence. What React Native itself depends on is mostly build tools. */
function collectLicences() {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  const found = new Map();
  const visit = (parent) => {
    for (const name of Object.keys(packages[parent].dependencies ?? {})) {
      const path = [`${parent}/node_modules/${name}`, `node_modules/${name}`].find((place) => place in packages);
      if (!path || found.has(name) || /^@(babel|types)\//.test(name)) continue;
      const licence = packages[path].license ?? 'See the text';
      found.set(name, { name, licence, text: licenceText(join(ROOT, path)) || `Licensed under ${licence}.` });
      if (name !== 'react-native') visit(path);
    }
  };
  visit('');
  return [...found.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

module.exports = { collectLicences };
