import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from '../../dev/addresses';
import { logFile } from '../../dev/stack/service';
import { buildFunctions } from '../../scripts/functionsBundle';
import { fromRoot } from '../../scripts/paths';
import { createMutationPlugin, type Safeguard } from './mutations';
import { startTcpProxy } from './tcpProxy';

const INSTANCE_COUNT = 2;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 20;
const MAX_CRASH_POLLS = 50;

async function hasActiveCalls(child: ChildProcess) {
  child.send('activeCallCount');
  const [activeCallCount] = await once(child, 'message');
  return activeCallCount > 0;
}

export type FunctionsCluster = Awaited<ReturnType<typeof startFunctionsCluster>>;

/** Runs the Functions bundle in several processes behind one load-balanced URL. */
export async function startFunctionsCluster(disabledSafeguard?: Safeguard) {
  // The bundle must resolve packages from functions/node_modules.
  const outputDirectory = fromRoot('functions/node_modules/.cache/soak');
  const plugins = disabledSafeguard ? [createMutationPlugin(disabledSafeguard)] : [];
  await buildFunctions(outputDirectory, { plugins });

  const logDescriptor = openSync(logFile('soak-functions'), 'w');
  const instances: { child: ChildProcess; port: number }[] = [];
  let connectionCount = 0;

  async function startInstance() {
    const child = fork(
      fromRoot('test/soak/functions.process.ts'),
      [path.join(outputDirectory, 'index.js')],
      { stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'] },
    );
    const [port] = await once(child, 'message', { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
    instances.push({ child, port });
  }

  await Promise.all(Array.from({ length: INSTANCE_COUNT }, startInstance));
  const proxy = await startTcpProxy(() => instances[connectionCount++ % instances.length]?.port);

  return {
    url: `http://${LOOPBACK}:${proxy.port}`,

    /** Starts a new instance, then kills the oldest one while it is running a call. */
    async crashInstance() {
      await startInstance();
      const { child } = instances.shift();
      for (let pollCount = 0; pollCount < MAX_CRASH_POLLS; pollCount += 1) {
        if (await hasActiveCalls(child)) break;
        await sleep(POLL_INTERVAL_MS);
      }
      child.kill('SIGKILL');
    },

    async waitUntilIdle() {
      for (const { child } of instances) {
        while (await hasActiveCalls(child)) await sleep(POLL_INTERVAL_MS);
      }
    },

    stopCluster() {
      proxy.stopProxy();
      for (const { child } of instances) child.kill();
      closeSync(logDescriptor);
    },
  };
}
