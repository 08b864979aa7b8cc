import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { CommandError, runCommand } from './command';
import { fromRoot, fromWork } from './paths';

/** Each part's command, and the arguments that it gets when the caller gives none. */
const PARTS = {
  format: ['prettier --check --cache --cache-location .work/prettier', '.'],
  lint: ['eslint --max-warnings 0 --cache --cache-location .work/eslint', '.'],
  types: ['tsc --build', '. widget dev/playground/pages'],
  unused: ['knip --no-progress'],
  unit: ['vitest run --project unit'],
  native: ['jest --runInBand'],
  bundles: ['vitest run --project bundles'],
  rules: ['vitest run --project rules'],
  backend: ['vitest run --project backend'],
  e2e: ['playwright test'],
  soak: ['tsx test/soak/run.ts --short'],
  indexes: ['vitest run --project indexes'],
} satisfies Record<string, [command: string, defaults?: string]>;

type Part = keyof typeof PARTS;

// These share ports, so they take turns. `indexes` reads what the ones before it recorded.
const EMULATOR_LANE: Part[] = ['rules', 'backend', 'e2e', 'soak', 'indexes'];
const ALL = Object.keys(PARTS) as Part[];
const CLOSING_LINES = 6;

interface Outcome {
  part: Part;
  passed: boolean;
  seconds: number;
}

function commandOf(part: Part, args: string[] = []): string[] {
  const [command, defaults] = PARTS[part];
  return [...command.split(' '), ...(args.length > 0 ? args : (defaults?.split(' ') ?? []))];
}

async function passes(command: string[], stdio: StdioOptions, niceness = 0): Promise<boolean> {
  const child = spawn('nice', ['-n', String(niceness), ...command], { cwd: fromRoot(), stdio });
  const [code] = await once(child, 'exit');
  return code === 0;
}

function describe({ part, passed, seconds }: Outcome): string {
  return `${passed ? 'passed' : 'FAILED'}  ${part.padEnd(8)} ${seconds.toFixed(0).padStart(4)} s`;
}

async function runLane(parts: Part[], niceness: number): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const part of parts) {
    const log = fromWork('logs', `${part}.log`);
    const output = openSync(log, 'w');
    const start = performance.now();
    const passed = await passes(commandOf(part), ['ignore', output, output], niceness);
    closeSync(output);
    const outcome = { part, passed, seconds: (performance.now() - start) / 1000 };
    const lines = readFileSync(log, 'utf8').trimEnd().split('\n');
    const shown = passed ? lines.slice(-CLOSING_LINES) : lines;
    console.log([`\n== ${describe(outcome)}`, ...shown].join('\n'));
    outcomes.push(outcome);
  }
  return outcomes;
}

async function runAll(): Promise<boolean> {
  // ESLint's cache misses a fault that a change in another file causes.
  for (const stale of ['index-usage', 'eslint']) {
    rmSync(fromWork(stale), { recursive: true, force: true });
  }
  console.log(`Running ${ALL.join(', ')}. Full output goes to .work/logs/.`);
  const others = ALL.filter((part) => !EMULATOR_LANE.includes(part));
  // The second lane takes only the processor time that the first leaves.
  const outcomes = (await Promise.all([runLane(EMULATOR_LANE, 0), runLane(others, 10)])).flat();
  console.log(
    ['', ...outcomes.map(describe), `${process.uptime().toFixed(0)} s in all`].join('\n'),
  );
  return outcomes.every(({ passed }) => passed);
}

runCommand(async () => {
  const [name, ...args] = process.argv.slice(2);
  const part = ALL.find((known) => known === name);
  if (name && !part) throw new CommandError(`No part "${name}". Choose from: ${ALL.join(', ')}.`);
  mkdirSync(fromWork('logs'), { recursive: true });
  const passed = await (part ? passes(commandOf(part, args), 'inherit') : runAll());
  process.exitCode = passed ? 0 : 1;
});
