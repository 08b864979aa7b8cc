import { runCommand } from './command';
import { buildFunctions } from './functionsBundle';
import { fromRoot } from './paths';

runCommand(() => buildFunctions(fromRoot('functions/lib')));
