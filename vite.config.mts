import type { Plugin } from 'vite';

import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { generate } = createRequire(import.meta.url)('./scripts/generate.js') as { generate(): void };

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_LIBRARIES = /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

/** Runs the worklets Babel plugin, as Metro does, on the files that define worklets. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename] = id.split('?');
    const isOurs = !filename.includes('/node_modules/') || WORKLET_LIBRARIES.test(filename);
    if (!isOurs || !/\.[jt]sx?$/.test(filename) || !/worklet|react-native-(reanimated|gesture-handler)/.test(code))
      return;
    const out = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
    });
    return out?.code ? { code: out.code, map: out.map } : undefined;
  },
});

const generated = (): Plugin => ({
  name: 'generated',
  config: () => generate(),
  // src/ is outside the root, where Vite would watch only the files that it has served, and lose those that git replaces.
  configureServer: ({ watcher, config }) => void watcher.add(resolve(config.root, '../src')),
  watchChange: (id) => (id.includes('/src/generated/') ? undefined : generate()),
});

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [generated(), worklets(), react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [worklets()] } },
  build: { outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  server: { host: '127.0.0.1' },
}));
