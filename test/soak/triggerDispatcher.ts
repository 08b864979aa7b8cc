import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import type { Dice } from '../../dev/dice';
import { Agent } from '../../domain/agent';
import { paths } from '../../domain/paths';
import { db } from '../../functions/src/shared/firebase';
import { inMinutes } from '../support/stored';

const MAX_DELAY_MS = 400;
const DUPLICATE_PROBABILITY = 0.3;
const MAX_MESSAGE_ATTEMPTS = 5;
const RETRY_DELAY_MS = 500;
const SWEEP_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 300;
const POLL_WINDOW_MINUTES = 0.25;

/** Fires a workspace's triggers as production may: late, out of order and more than once. */
export function startTriggerDispatcher(workspaceId: string, functionsUrl: string, random: Dice) {
  const pendingTriggers = new Set<Promise<void>>();
  const previousAgentData = new Map<string, object>();
  let isStopped = false;

  async function postTrigger(name: string, body: object) {
    const response = await fetch(`${functionsUrl}/triggers/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ workspaceId, ...body }),
    });
    await response.arrayBuffer();
    return response.ok;
  }

  async function runTrigger(name: string, body: object, maxAttempts: number) {
    for (let attempt = 1; attempt <= maxAttempts; attempt += 1) {
      if (await postTrigger(name, body).catch(() => false)) return;
      await sleep(RETRY_DELAY_MS);
    }
  }

  function scheduleTrigger(name: string, body: object, maxAttempts: number) {
    const delaysMs = [random.between(0, MAX_DELAY_MS)];
    if (random.chance(DUPLICATE_PROBABILITY)) {
      delaysMs.push(random.pick([delaysMs[0], random.between(0, MAX_DELAY_MS)]));
    }
    for (const delayMs of delaysMs) {
      const trigger: Promise<void> = sleep(delayMs)
        .then(() => runTrigger(name, body, maxAttempts))
        .finally(() => pendingTriggers.delete(trigger));
      pendingTriggers.add(trigger);
    }
  }

  const runSweep = (scheduleTime = new Date()) => runTrigger('sweep', { scheduleTime }, 1);
  const sweepTimer = setInterval(runSweep, SWEEP_INTERVAL_MS);

  // Polls, because the emulator resends a listener's whole result after every change.
  async function pollNewMessages() {
    const seenPaths = new Set<string>();
    while (!isStopped) {
      const recent = db
        .collectionGroup('messages')
        .where('sentAt', '>', inMinutes(-POLL_WINDOW_MINUTES));
      for (const { ref } of (await recent.select().get()).docs) {
        if (seenPaths.has(ref.path)) continue;
        seenPaths.add(ref.path);
        scheduleTrigger('message', { path: ref.path }, MAX_MESSAGE_ATTEMPTS);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
  const polling = pollNewMessages();

  const unsubscribeAgents = db.collection(paths.agents(workspaceId)).onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      const previousData = previousAgentData.get(doc.id);
      previousAgentData.set(doc.id, v.parse(Agent, doc.data()));
      // The deployed agent trigger is not retried.
      if (previousData) scheduleTrigger('agent', { path: doc.ref.path, previousData }, 1);
    }
  });

  async function stopDispatcher() {
    clearInterval(sweepTimer);
    isStopped = true;
    await polling;
    unsubscribeAgents();
    await Promise.all(pendingTriggers);
  }

  return { runSweep, stopDispatcher };
}
