import { defineConfig } from 'vitest/config';

const project = (name, folder) => ({
  test: { name, include: [`${folder}/**/*.test.js`], testTimeout: 60_000, hookTimeout: 60_000 },
});

export default defineConfig({
  test: { projects: [project('core', 'core/test'), project('api', 'server/test'), project('sync', 'app/test/sync')] },
});
