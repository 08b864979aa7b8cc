import { copyFileSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import deployed from '../../firebase.json';
import { CommandError } from '../../scripts/command';
import { buildFunctions } from '../../scripts/functionsBundle';
import { fromRoot } from '../../scripts/paths';
import { PROJECT_ID, type PortName } from '../addresses';
import { functionsSettings, local, portOffset } from './local';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { logFile, startService, type Stop } from './service';

type Emulator = 'auth' | 'firestore' | 'functions';

/** Writes a Functions codebase's index.js into the given folder. */
type BuildCodebase = (libDir: string) => Promise<unknown>;

export interface EmulatorOptions {
  /** Names the log file. */
  name: string;
  only?: Emulator[];
  codebases?: Record<string, BuildCodebase>;
  listenOn?: string;
  /** Lets Java optimise as it runs, which repays its cost only under sustained load. */
  underLoad?: boolean;
}

// Not under .work/, since the Functions emulator watches no path with a dot folder in it.
const stage = path.join(tmpdir(), `magpie-${portOffset}`);

export function libDirOf(codebase: string): string {
  return path.join(stage, codebase, 'lib');
}

function write(file: string, content: string): void {
  mkdirSync(path.dirname(path.join(stage, file)), { recursive: true });
  writeFileSync(path.join(stage, file), content);
}

function dotenv(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

async function stageCodebase(name: string, buildInto: BuildCodebase): Promise<void> {
  write(`${name}/.env.local`, dotenv(functionsSettings));
  copyFileSync(fromRoot('functions/package.json'), path.join(stage, name, 'package.json'));
  symlinkSync(fromRoot('functions/node_modules'), path.join(stage, name, 'node_modules'));
  await buildInto(libDirOf(name));
}

function emulatorConfig(codebases: string[], host: string): object {
  const at = (name: PortName): object => ({ host, port: local.port(name) });
  const internal = (name: PortName): object => ({ host: local.host, port: local.port(name) });
  return {
    firestore: { rules: fromRoot(deployed.firestore.rules) },
    functions: codebases.map((codebase) => ({
      codebase,
      source: codebase,
      runtime: deployed.functions.runtime,
    })),
    emulators: {
      auth: at('auth'),
      firestore: { ...at('firestore'), websocketPort: local.port('firestoreWebsocket') },
      functions: at('functions'),
      hub: internal('hub'),
      logging: internal('logging'),
      eventarc: internal('eventarc'),
      tasks: internal('tasks'),
      ui: { enabled: false },
    },
  };
}

/**
 * Runs the emulators from a throwaway project folder with its own build, settings and ports, so
 * that several stacks can run from one checkout.
 */
export async function startEmulators({
  name,
  only = ['auth', 'firestore', 'functions'],
  codebases = only.includes('functions') ? { product: buildFunctions } : {},
  listenOn = local.host,
  underLoad = false,
}: EmulatorOptions): Promise<Stop> {
  requireEmulatorTools();
  await requireFreePorts([...only, 'hub', 'eventarc', 'tasks', 'firestoreWebsocket']);

  rmSync(stage, { recursive: true, force: true });
  write('firebase.json', JSON.stringify(emulatorConfig(Object.keys(codebases), listenOn)));
  // A private CLI profile: no real account, and no request for the message of the day.
  write('configstore/firebase-tools.json', JSON.stringify({ motd: { fetched: Date.now() } }));
  symlinkSync(fromRoot('node_modules'), path.join(stage, 'node_modules'));
  await Promise.all(Object.entries(codebases).map((entry) => stageCodebase(...entry)));

  const service = `${name}-emulators`;
  const stop = await startService({
    name: service,
    command: 'firebase',
    args: ['emulators:start', '--only', only.join(), '--project', PROJECT_ID],
    cwd: stage,
    env: {
      // Holds the hub's locator file, which is named after the project alone.
      TMPDIR: stage,
      XDG_CONFIG_HOME: stage,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      JAVA_TOOL_OPTIONS: `-XX:+UseSerialGC${underLoad ? '' : ' -XX:TieredStopAtLevel=1'}`,
    },
    isReady: (log) => log.includes('All emulators ready'),
  });

  const failure = /Failed to load function.*/.exec(readFileSync(logFile(service), 'utf8'));
  if (failure) {
    await stop();
    throw new CommandError(`${failure[0]} See ${logFile(service)}`);
  }
  return stop;
}
