import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from '../../dev/dice';
import type { SoakAgent } from './agents';
import type { SoakCustomer } from './customers';
import type { FunctionsCluster } from './functionsCluster';

/** How many inbound messages pass between two faults of each type. */
const FAULT_INTERVALS = { platformFault: 5, networkCut: 40, functionsCrash: 70, appCrash: 90 };
const MAX_STALL_MS = 12_000;
const MAX_NETWORK_CUT_MS = 4000;

interface FaultTargets {
  cluster: FunctionsCluster;
  agents: SoakAgent[];
  customers: SoakCustomer[];
}

export function createFaultInjector({ cluster, agents, customers }: FaultTargets, random: Dice) {
  const standIns = customers.flatMap(({ standIn }) => standIn ?? []);
  const faultCounts = { platformFaults: 0, networkCuts: 0, functionsCrashes: 0, appCrashes: 0 };
  const recoveries: Promise<unknown>[] = [];
  const recoverEarly = new AbortController();

  function scheduleRecovery(maxDelayMs: number, recover: () => unknown) {
    const delay = sleep(random.between(0, maxDelayMs), null, { signal: recoverEarly.signal });
    recoveries.push(delay.then(recover, recover));
  }

  async function injectPlatformFault() {
    const standIn = random.pick(standIns);
    const mode = random.pick(['stall', 'refuse', 'busy', 'drop'] as const);
    await standIn.behave(mode, random.between(1, 2));
    if (mode === 'stall') scheduleRecovery(MAX_STALL_MS, () => standIn.behave('normal'));
    faultCounts.platformFaults += 1;
  }

  function cutNetwork() {
    const agent = random.pick(agents);
    agent.setConnected(false);
    scheduleRecovery(MAX_NETWORK_CUT_MS, () => agent.setConnected(true));
    faultCounts.networkCuts += 1;
  }

  async function crashFunctions() {
    await cluster.crashInstance();
    faultCounts.functionsCrashes += 1;
  }

  function crashApp() {
    random.pick(agents).killProcess();
    faultCounts.appCrashes += 1;
  }

  return {
    faultCounts,

    async injectDueFaults(inboundCount: number) {
      if (inboundCount % FAULT_INTERVALS.platformFault === 0) await injectPlatformFault();
      if (inboundCount % FAULT_INTERVALS.networkCut === 0) cutNetwork();
      if (inboundCount % FAULT_INTERVALS.appCrash === 0) crashApp();
      if (inboundCount % FAULT_INTERVALS.functionsCrash === 0) await crashFunctions();
    },

    async endFaults() {
      recoverEarly.abort();
      await Promise.all(recoveries);
    },
  };
}
