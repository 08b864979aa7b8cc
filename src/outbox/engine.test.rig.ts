import { randomUUID } from 'node:crypto';
import { createOutbox, type Outbox, type Sender } from './engine';
import type { NewItem, OutboxItem } from './item';

/** What becomes of one attempt. A stall outlasts the attempt's timeout. */
export const LINKS = [
  'good',
  'slow',
  'dropped',
  'answerLost',
  'readStalls',
  'writeStalls',
] as const;
export type Link = (typeof LINKS)[number];

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const textOf = ({ payload }: NewItem) => (payload.kind === 'image' ? '' : payload.text);

export function reply(text: string, conversationId = 'a', queuedAt = new Date()): NewItem {
  return { clientId: randomUUID(), conversationId, payload: { kind: 'text', text }, queuedAt };
}

/** One device with any number of tabs, and a server that creates what is absent. Needs fake timers. */
export function createRig() {
  const rig = {
    disk: new Map<string, OutboxItem>(),
    /** How many more writes the disk takes. */
    room: Infinity,
    network: true,
    /** The fate of the next attempts; `link` applies once these are used up. */
    script: [] as Link[],
    link: 'good' as Link,
    closed: new Set<string>(),
    attemptTimes: [] as number[],
    stored: [] as OutboxItem[],
    received: () => rig.stored.map(textOf),
    openTab,
    async startTab() {
      const tab = openTab();
      await tab.resume();
      return tab;
    },
  };

  const send: Sender = async (item, signal) => {
    rig.attemptTimes.push(Date.now());
    const link = rig.network ? (rig.script.shift() ?? rig.link) : 'dropped';
    if (link === 'dropped') throw new Error(link);
    await wait({ slow: 3000, readStalls: 40_000 }[link as string] ?? 0);
    signal.throwIfAborted();
    if (link === 'writeStalls') await wait(40_000);
    if (!rig.stored.some(({ clientId }) => clientId === item.clientId)) {
      if (rig.closed.has(item.conversationId)) return 'closed';
      rig.stored.push(item);
    }
    if (link === 'answerLost') throw new Error(link);
    return 'stored';
  };

  function openTab(): Outbox {
    return createOutbox({
      send,
      hasNetwork: () => rig.network,
      schedule(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
      storage: {
        readAll: async () => structuredClone(rig.disk),
        async save(clientId, item) {
          if (rig.room-- <= 0) throw new Error('full');
          rig.disk.set(clientId, structuredClone(item));
        },
        remove: async (clientId) => void rig.disk.delete(clientId),
      },
    });
  }

  return rig;
}
