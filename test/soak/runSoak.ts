import { setTimeout as sleep } from 'node:timers/promises';
import { seededDice, type Dice } from '../../dev/dice';
import { MINUTE_MS } from '../../domain/limits';
import type { Workspace } from '../../domain/workspace';
import { messagesOf } from '../support/customer';
import { agentsOf, conversationsOf, inMinutes } from '../support/stored';
import { newAgent, newTeam } from '../support/workspace';
import { startAgent } from './agents';
import { findViolations, type FinalState, type Ledger } from './audit';
import { createCustomers, type SoakCustomer } from './customers';
import { createFaultInjector } from './faults';
import { startFunctionsCluster } from './functionsCluster';
import type { Safeguard } from './mutations';
import { startTriggerDispatcher } from './triggerDispatcher';

const CUSTOMERS_PER_AGENT = 12;
const CONCURRENT_SENDERS = 6;
const CLOCK_SKEW_MS = 10 * MINUTE_MS;
const MAX_WEBHOOK_DELAY_MS = 400;
const DUPLICATE_WEBHOOK_PROBABILITY = 0.25;
/** Far enough ahead to expire a crashed worker's lease and the longest delivery backoff. */
const FINAL_SWEEP_OFFSET_MINUTES = 3;

export interface SoakOptions {
  seed: string;
  messageCount: number;
  agentCount: number;
  disabledSafeguard?: Safeguard;
}

/** Posts one message after a random delay, sometimes twice. Returns whether any post succeeded. */
async function sendInbound(customer: SoakCustomer, text: string, random: Dice) {
  const postMessage = await customer.createRequest(text);
  const postCount = random.chance(DUPLICATE_WEBHOOK_PROBABILITY) ? 2 : 1;
  const results = await Promise.allSettled(
    Array.from({ length: postCount }, async () => {
      await sleep(random.between(0, MAX_WEBHOOK_DELAY_MS));
      const response = await postMessage();
      await response.arrayBuffer();
      return response.ok;
    }),
  );
  return results.some((result) => result.status === 'fulfilled' && result.value);
}

async function readFinalState(workspace: Workspace, customers: SoakCustomer[]) {
  const conversations = await conversationsOf(workspace);
  const messages = await Promise.all(conversations.map(messagesOf));
  const receivedTexts = await Promise.all(customers.map((customer) => customer.fetchReplies()));
  return {
    workspace,
    agents: await agentsOf(workspace),
    conversations,
    messages: messages.flat(),
    receivedTexts: receivedTexts.flat(),
  } satisfies FinalState;
}

export async function runSoak({ seed, messageCount, agentCount, disabledSafeguard }: SoakOptions) {
  const ledger: Ledger = { inbound: [], replies: [], failedOutboxTexts: [] };
  const { workspace } = await newTeam();
  const cluster = await startFunctionsCluster(disabledSafeguard);
  const team = await Promise.all(
    Array.from({ length: agentCount }, (_, index) =>
      newAgent(workspace, `agent${index}`, { status: 'online' }),
    ),
  );
  const shared = { workspace, functionsUrl: cluster.url, teamAgentIds: team.map(({ id }) => id) };
  const agents = await Promise.all(
    team.map((agent, index) => {
      const clockSkewMs = index % 2 === 0 ? CLOCK_SKEW_MS : -CLOCK_SKEW_MS;
      return startAgent({ ...shared, agent, clockSkewMs, seed: `${seed}/agent${index}` }, ledger);
    }),
  );
  const customerCount = agentCount * CUSTOMERS_PER_AGENT;
  const customers = await createCustomers(workspace, `${cluster.url}/ingest`, customerCount);
  const triggers = startTriggerDispatcher(workspace.id, cluster.url, seededDice(`${seed}/trigger`));
  const faults = createFaultInjector({ cluster, agents, customers }, seededDice(`${seed}/fault`));

  async function sendUntilLedgerIsFull() {
    while (ledger.inbound.length + ledger.replies.length < messageCount) {
      const entry = { text: `inbound-${ledger.inbound.length}`, acknowledged: false };
      const random = seededDice(`${seed}/${entry.text}`);
      const customer = random.pick(customers);
      ledger.inbound.push(entry);
      await faults.injectDueFaults(ledger.inbound.length);
      entry.acknowledged = await sendInbound(customer, entry.text, random);
      // A poll that meets a crash is repeated with the same cursor after the next message.
      await customer.fetchReplies().catch(() => undefined);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_SENDERS }, sendUntilLedgerIsFull));

  await faults.endFaults();
  await Promise.all(agents.map((agent) => agent.stopAgent()));
  await triggers.stopDispatcher();
  await cluster.waitUntilIdle();
  await triggers.runSweep(inMinutes(FINAL_SWEEP_OFFSET_MINUTES));

  const state = await readFinalState(workspace, customers);
  cluster.stopCluster();
  const summary = {
    inboundSent: ledger.inbound.length,
    inboundAcknowledged: ledger.inbound.filter(({ acknowledged }) => acknowledged).length,
    repliesQueued: ledger.replies.length,
    repliesReceived: state.receivedTexts.length,
    ...faults.faultCounts,
  };
  return { summary, violations: findViolations(ledger, state) };
}
