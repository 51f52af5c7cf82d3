// Every native library must autolink on both platforms and pass codegen: node dev/run.mjs dev/checks/linking.ts.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';

import { NATIVE_LIBRARIES, PLATFORMS, reactNative } from './reactNative';

const config = JSON.parse(reactNative('config'));

assert.deepEqual(Object.keys(config.dependencies).sort(), NATIVE_LIBRARIES.toSorted());

for (const platform of PLATFORMS) {
  assert.ok(config.project[platform], `There is no ${platform} project.`);
  const outputPath = `build/codegen/${platform}`;
  rmSync(outputPath, { recursive: true, force: true });
  reactNative('codegen', { platform, outputPath });
  const generated = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });

  for (const library of NATIVE_LIBRARIES) {
    assert.ok(config.dependencies[library].platforms[platform], `${library} does not link on ${platform}.`);
    const { name } = JSON.parse(readFileSync(`node_modules/${library}/package.json`, 'utf8')).codegenConfig;
    const isGenerated = generated.some((path) => path.includes(name));
    assert.ok(isGenerated, `Codegen wrote nothing for ${library} on ${platform}.`);
  }
  console.log(`${platform}: ${NATIVE_LIBRARIES.length} native libraries link and pass codegen`);
}
