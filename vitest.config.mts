import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, options: TestProjectInlineConfiguration['test'] = {}) {
  return { test: { name, include: [`test/${name}/**/*.test.ts`], ...options } };
}

// Generous limits: they end a hung test, and must never fail a slow machine.
const timeouts = {
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      project('unit', {
        ...timeouts,
        include: ['{bench,dev,domain,functions/src,scripts,src,widget,test/soak}/**/*.test.ts'],
      }),
      project('rules', { ...timeouts, globalSetup: 'test/setup/rules.ts' }),
      project('backend', { ...timeouts, globalSetup: 'test/setup/backend.ts' }),
      project('indexes'),
      project('bundles', { ...timeouts, hookTimeout: 3_600_000 }),
    ],
  },
});
