import type { Plugin } from 'esbuild';
import { fromRoot } from '../../scripts/paths';

/** Each mutation replaces one import of one server file, to prove that the audit detects it. */
const MUTATIONS = {
  dedupe: {
    importer: 'functions/src/ingest/receiveMessage.ts',
    specifier: /shared\/ids$/,
    replacement: 'test/soak/mutants/ids.ts',
  },
  lease: {
    importer: 'functions/src/delivery/claim.ts',
    specifier: /\/lease$/,
    replacement: 'test/soak/mutants/lease.ts',
  },
};

export type Safeguard = keyof typeof MUTATIONS;
export const SAFEGUARDS = Object.keys(MUTATIONS) as Safeguard[];

export function createMutationPlugin(safeguard: Safeguard): Plugin {
  const { importer, specifier, replacement } = MUTATIONS[safeguard];
  return {
    name: `disable-${safeguard}`,
    setup(build) {
      build.onResolve({ filter: specifier }, (request) =>
        request.importer === fromRoot(importer) ? { path: fromRoot(replacement) } : undefined,
      );
    },
  };
}
