import { createRequire } from 'node:module';

import { defineConfig } from 'vitest/config';

const { generate } = createRequire(import.meta.url)('./scripts/generate.js') as { generate(): void };

generate();

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    exclude: ['**/*.native.test.*'],
    setupFiles: ['dev/testing/seedProperties.ts'],
    testTimeout: 60_000,
  },
});
