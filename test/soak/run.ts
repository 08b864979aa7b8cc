import '../setup/environment';
import { parseArgs } from 'node:util';
import { startBackend } from '../../dev/stack/backend';
import { CommandError, runCommand } from '../../scripts/command';
import { SAFEGUARDS } from './mutations';
import { runSoak, type SoakOptions } from './runSoak';

const FULL_RUN = { messageCount: 5000, agentCount: 4 };
const MUTATION_RUN = { messageCount: 1000, agentCount: 2 };
const SHORT_RUN = { messageCount: 250, agentCount: 2 };
const MAX_PRINTED_VIOLATIONS = 10;

/** Runs one soak on fresh emulators, prints its result, and returns the number of violations. */
async function countViolations(title: string, options: SoakOptions) {
  const stopBackend = await startBackend({
    name: 'soak',
    only: ['auth', 'firestore'],
    underLoad: true,
  });
  const { summary, violations } = await runSoak(options).finally(stopBackend);
  console.log(`${title}, seed ${options.seed}: ${violations.length} violations`);
  console.log(`  ${JSON.stringify(summary)}`);
  for (const line of violations.slice(0, MAX_PRINTED_VIOLATIONS)) console.log(`  ${line}`);
  return violations.length;
}

runCommand(async () => {
  const { seed, short } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, short: { type: 'boolean' } },
  }).values;

  const size = short ? SHORT_RUN : FULL_RUN;
  const violationCount = await countViolations('Soak', { seed, ...size });
  if (violationCount > 0) throw new CommandError(`Expected 0 violations, got ${violationCount}.`);
  if (short) return;

  for (const disabledSafeguard of SAFEGUARDS) {
    const options = { seed, disabledSafeguard, ...MUTATION_RUN };
    if ((await countViolations(`With ${disabledSafeguard} disabled`, options)) === 0) {
      throw new CommandError(`Expected violations with ${disabledSafeguard} disabled, got 0.`);
    }
  }
});
