import { defineConfig } from 'vitest/config';

const project = (name, folder, options) => ({
  test: { name, include: [`${folder}/**/*.test.js`], testTimeout: 60_000, hookTimeout: 60_000, ...options },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/test'),
      project('api', 'server/test', { exclude: ['server/test/postgres/**'] }),
      project('postgres', 'server/test', {
        exclude: ['server/test/sqlite/**'],
        globalSetup: 'server/test/support/start-postgres.js',
      }),
      project('sync', 'app/test/sync'),
    ],
  },
});
