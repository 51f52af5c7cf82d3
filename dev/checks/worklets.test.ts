// A browser and Jest run worklets on one thread, where these mistakes do no harm. On a phone each is a crash.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { parseSync, traverse } from '@babel/core';
import { expect, test } from 'vitest';

const TAKES_WORKLETS = /^use(AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue)$/;
const WORKLET_LIBRARIES = /^react-native-(reanimated|worklets)$/;

function programOf(code) {
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['typescript', 'jsx'] } };
  let program;
  traverse(parseSync(code, options), { Program: (path) => void (program = path) });
  return program;
}

function isWorklet(path) {
  if (!path?.isFunction()) return false;
  const isMarked = path.node.body.directives?.some(({ value }) => value.value === 'worklet');
  return isMarked || TAKES_WORKLETS.test(path.parent.callee?.name);
}

/** Whether a name stands for an ordinary function. One that is handed in as an argument cannot be told. */
function isOrdinary({ path }, file) {
  if (!path.parentPath.isImportDeclaration()) {
    const value = path.isVariableDeclarator() ? path.get('init') : path;
    const callback = value.node?.callee?.name === 'useCallback' ? value.get('arguments.0') : value;
    return callback.isFunction() && !isWorklet(callback);
  }
  const source = path.parent.source.value;
  if (!source.startsWith('.')) return !WORKLET_LIBRARIES.test(source);
  const origin = `${join(dirname(file), source)}.ts`;
  return isOrdinary(programOf(readFileSync(origin, 'utf8')).scope.getBinding(path.node.imported.name), origin);
}

function faultsIn(code, file) {
  const faults = [];
  programOf(code).traverse({
    ReferencedIdentifier(use) {
      const { name } = use.node;
      const worklet = use.findParent(isWorklet);
      const binding = use.scope.getBinding(name);
      if (!worklet || !binding || binding.path.isDescendant(worklet) || use.parentPath.isTSType()) return;
      if (binding.path.node.start > worklet.node.end) faults.push(`${name} is declared below a worklet that uses it`);
      if (use.key === 'callee' && isOrdinary(binding, file)) faults.push(`${name} is not a worklet`);
    },
  });
  return faults;
}

test('finds a late declaration and calls of ordinary functions', () => {
  const code = `
    import { formatDate } from './format/dates';
    const half = (x) => x / 2;
    useDerivedValue(() => formatDate(half(LATER)));
    const LATER = 1;`;
  expect(faultsIn(code, 'src/Example.tsx')).toEqual([
    'formatDate is not a worklet',
    'half is not a worklet',
    'LATER is declared below a worklet that uses it',
  ]);
});

test('the app’s worklets use only what is declared above them, and call only worklets', () => {
  const sources = readdirSync('src', { recursive: true })
    .filter((path) => /^(?!generated|.*\.test\.).*\.tsx?$/.test(path))
    .map((path) => [readFileSync(join('src', path), 'utf8'), join('src', path)])
    .filter(([code]) => /'worklet'|react-native-reanimated/.test(code));
  expect(sources).not.toEqual([]);
  expect(sources.flatMap(([code, file]) => faultsIn(code, file).map((fault) => `${file}: ${fault}`))).toEqual([]);
});
