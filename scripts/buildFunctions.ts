import { build } from 'esbuild';
import { runCommand } from './command';
import { functionsBundle } from './functionsBundle';
import { fromRoot } from './paths';

runCommand(async () => {
  await build(functionsBundle(fromRoot('functions/lib')));
});
