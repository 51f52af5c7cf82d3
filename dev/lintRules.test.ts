import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

it.each([
  ['src/state/probe.ts', "fetch('/');", 'no-restricted-globals'],
  ['src/pages/probe.ts', "navigator.sendBeacon('/');", 'no-restricted-properties'],
  ['src/screens/probe.ts', "new globalThis.WebSocket('/');", 'no-restricted-properties'],
  ['src/prices/probe.ts', "import 'axios';", 'no-restricted-imports'],
  ['src/platform/probe.ts', "export { uploadFiles } from '@dr.pogodin/react-native-fs';", 'no-restricted-imports'],
  ['src/screens/probe.ts', "import 'react-native-webview';", 'no-restricted-imports'],
  ['src/engine/probe.ts', "import 'react';", 'no-restricted-imports'],
  ['src/engine/probe.ts', "import '../format/money';", 'import-x/no-restricted-paths'],
  ['src/platform/probe.ts', "import '../../dev/fakePriceSource';", 'import-x/no-restricted-paths'],
])('the linter refuses in %s: %s', async (filePath, code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
});
