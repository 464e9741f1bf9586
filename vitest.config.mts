import path from 'node:path';
import { defineConfig } from 'vitest/config';

const onEmulators = {
  globalSetup: 'test/support/server-setup.ts',
  // The files share one emulator, with one queue of triggers and sweeps over every company.
  fileParallelism: false,
  testTimeout: 90_000,
  sequence: { groupOrder: 1 },
  hookTimeout: 90_000,
  expect: { requireAssertions: true, poll: { timeout: 30_000 } },
};

export default defineConfig({
  resolve: { alias: { '@': path.resolve('src'), '@schemas': path.resolve('schemas') } },
  test: {
    teardownTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,schemas,functions,dashboard,widget,modules,dev}/**/*.test.ts'],
          setupFiles: 'test/support/seed-properties.ts',
          testTimeout: 30_000,
          expect: { requireAssertions: true },
        },
      },
      {
        extends: true,
        test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...onEmulators },
      },
      {
        extends: true,
        test: { name: 'functions', include: ['test/functions/**/*.test.ts'], ...onEmulators },
      },
      {
        extends: true,
        // It judges the queries of the other projects, so it runs after them.
        test: { name: 'indexes', include: ['test/indexes.test.ts'], sequence: { groupOrder: 2 } },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
