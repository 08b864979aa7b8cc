import '../setup/environment';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { disableNetwork, enableNetwork, waitForPendingWrites } from 'firebase/firestore';
import { seededDice } from '../../dev/dice';
import { shiftClock } from '../../dev/shiftClock';
import * as callables from '../../domain/callables';
import { Conversation } from '../../domain/conversation';
import { fromWork } from '../../scripts/paths';
import { inboxQueries } from '../../src/inbox/queries';
import { createOutbox, type Outbox } from '../../src/outbox/engine';
import { isPending } from '../../src/outbox/item';
import { call } from '../../src/sync/call';
import { listenToQuery } from '../../src/sync/listen';
import { createSender } from '../../src/sync/messageSender';
import { firebase, provideFirebase } from '../../src/sync/services';
import { useSessionStore } from '../../src/sync/session';
import { markRead } from '../../src/sync/writes';
import { signInClient } from '../support/client';
import type { AgentOptions, AgentReport } from './agents';
import { createFileStorage } from './fileStorage';

// Runs one agent on the app's own listeners, callables and outbox, with its own clock.
const options: AgentOptions = JSON.parse(process.argv[2]);
const { agent, workspace } = options;
const ids = { workspaceId: workspace.id, agentId: agent.id };
const random = seededDice(options.seed);
const answeredMessageIds = new Set<string>();
const TURN_INTERVAL_MS = 100;
const RECONNECT_INTERVAL_MS = 3000;

const sendReport = (report: AgentReport) => process.send?.(report);

let stopRequested = false;
let isActionPending = false;
process.on('message', () => (stopRequested = true));
process.on('disconnect', () => process.exit());
// Under load the emulator can send a malformed gRPC message, which the SDK does not survive.
process.on('uncaughtExceptionMonitor', ({ message }) => {
  if (message.includes('INTERNAL ASSERTION FAILED')) process.kill(process.pid, 'SIGKILL');
});

/** Runs one action at a time. Errors are expected, and the audit checks the resulting state. */
function startAction(action: () => Promise<unknown>) {
  if (isActionPending) return;
  isActionPending = true;
  void Promise.allSettled([action()]).then(() => (isActionPending = false));
}

function createAgentOutbox(): Outbox {
  return createOutbox({
    storage: createFileStorage(fromWork('soak-outboxes', agent.id)),
    send: createSender({ ...ids, db: firebase().db, uploadPhoto: async () => 'denied' }),
    hasNetwork: () => true,
    schedule(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  });
}

async function answerCustomer(outbox: Outbox, conversation: Conversation) {
  const { id: conversationId, lastCustomerMessageId } = conversation;
  answeredMessageIds.add(lastCustomerMessageId);
  markRead(conversationId, lastCustomerMessageId);

  const replyCount = random.between(1, 2);
  for (let index = 0; index < replyCount; index += 1) {
    const clientId = randomUUID();
    const payload = { kind: 'text', text: clientId } as const;
    await outbox.enqueue([{ clientId, conversationId, payload, queuedAt: new Date() }]);
    sendReport({ type: 'replied', reply: { text: clientId, conversationId, agentId: agent.id } });
  }
}

/** Does not wait for pending replies, so that some of them meet a closed or moved conversation. */
function closeOrTransfer({ id: conversationId, version, lastCustomerMessageId }: Conversation) {
  const input = { conversationId, version };
  if (random.chance(0.2)) {
    const toAgentId = random.pick(options.teamAgentIds);
    return call(callables.transferConversation, { ...input, toAgentId });
  }
  return call(callables.closeConversation, { ...input, lastSeenMessageId: lastCustomerMessageId });
}

async function runAgent() {
  shiftClock(options.clockSkewMs);
  const client = await signInClient(agent, options.firestorePort);
  provideFirebase({ ...client, functionsUrl: options.functionsUrl });
  const session = { ...ids, agent, workspace, isSupervisor: false };
  useSessionStore.setState({ session });

  let mine: Conversation[] = [];
  let waiting: Conversation[] = [];
  const queries = inboxQueries(session);
  listenToQuery(Conversation, queries.mine, { onData: (rows) => (mine = rows) });
  listenToQuery(Conversation, queries.waiting, { onData: (rows) => (waiting = rows) });
  // Skips the SDK's backoff, as the app does on network and foreground events.
  const reconnect = () => disableNetwork(client.db).then(() => enableNetwork(client.db));
  setInterval(reconnect, RECONNECT_INTERVAL_MS);
  const outbox = createAgentOutbox();
  await outbox.resume();
  sendReport({ type: 'ready' });

  while (!stopRequested) {
    for (const conversation of mine) {
      if (!answeredMessageIds.has(conversation.lastCustomerMessageId)) {
        await answerCustomer(outbox, conversation);
      } else if (random.chance(0.02)) {
        startAction(() => closeOrTransfer(conversation));
      }
    }
    if (waiting.length > 0 && random.chance(0.05)) {
      const { id: conversationId, version } = random.pick(waiting);
      startAction(() => call(callables.acceptConversation, { conversationId, version }));
    }
    await sleep(TURN_INTERVAL_MS);
  }

  while (outbox.store.getState().items.some(isPending)) await sleep(TURN_INTERVAL_MS);
  await waitForPendingWrites(client.db);
  const failedTexts = outbox.store.getState().items.map(({ clientId }) => clientId);
  sendReport({ type: 'stopped', failedTexts });
}

void runAgent();
