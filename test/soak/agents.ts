import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { openSync } from 'node:fs';
import { LOOPBACK } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import { logFile } from '../../dev/stack/service';
import type { Agent } from '../../domain/agent';
import type { Workspace } from '../../domain/workspace';
import { fromRoot } from '../../scripts/paths';
import type { Ledger, LedgerReply } from './audit';
import { startTcpProxy } from './tcpProxy';

export interface AgentOptions {
  seed: string;
  agent: Agent;
  workspace: Workspace;
  teamAgentIds: string[];
  clockSkewMs: number;
  firestorePort: number;
  functionsUrl: string;
}

export type AgentReport =
  | { type: 'ready' }
  | { type: 'replied'; reply: LedgerReply }
  | { type: 'stopped'; failedTexts: string[] };

export type SoakAgent = Awaited<ReturnType<typeof startAgent>>;

/** Starts an agent's process behind proxies that can disconnect it, and records its replies. */
export async function startAgent(options: Omit<AgentOptions, 'firestorePort'>, ledger: Ledger) {
  let isConnected = true;
  const proxies = await Promise.all(
    [local.port('firestore'), Number(new URL(options.functionsUrl).port)].map((port) =>
      startTcpProxy(() => (isConnected ? port : undefined)),
    ),
  );
  const [firestoreProxy, functionsProxy] = proxies;
  const childOptions: AgentOptions = {
    ...options,
    firestorePort: firestoreProxy.port,
    functionsUrl: `http://${LOOPBACK}:${functionsProxy.port}`,
  };

  const logPath = logFile(`soak-${options.agent.displayName}`);
  const logDescriptor = openSync(logPath, 'w');
  const reports = new EventEmitter().on('replied', ({ reply }) => ledger.replies.push(reply));
  let child: ChildProcess;

  function spawnProcess() {
    child = fork(fromRoot('test/soak/agent.process.ts'), [JSON.stringify(childOptions)], {
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
    });
    child.on('message', (report: AgentReport) => reports.emit(report.type, report));
    child.on('exit', (exitCode, signal) => {
      if (signal === 'SIGKILL') spawnProcess();
      if (exitCode) throw new Error(`Agent exited with code ${exitCode}. See ${logPath}`);
    });
  }
  spawnProcess();
  await once(reports, 'ready');

  return {
    setConnected(connected: boolean) {
      isConnected = connected;
      if (!connected) for (const proxy of proxies) proxy.resetConnections();
    },

    /** The process restarts with the outbox that it had saved. */
    killProcess: () => child.kill('SIGKILL'),

    /** Waits until the outbox has no pending item, and records those that it shows as failed. */
    async stopAgent() {
      // A send fails if the process is restarting, so the next 'ready' report repeats it.
      const requestStop = () => child.send('stop', () => undefined);
      reports.on('ready', requestStop);
      requestStop();
      const [{ failedTexts }] = await once(reports, 'stopped');
      ledger.failedOutboxTexts.push(...failedTexts);
      child.disconnect();
      for (const proxy of proxies) proxy.stopProxy();
    },
  };
}
