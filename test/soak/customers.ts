import { randomUUID } from 'node:crypto';
import { local } from '../../dev/stack/local';
import type { Credentials, Platform, Registration } from '../../dev/standins/api';
import { askStandIns, standInCustomer, type StandInCustomer } from '../../dev/standins/client';
import { connectStandIns } from '../../dev/standins/connect';
import { messagePush } from '../../dev/standins/messagePush';
import { sendPush } from '../../dev/standins/pushes';
import { CHANNELS } from '../../domain/fields';
import type { Workspace } from '../../domain/workspace';
import { newVisitor } from '../support/visitor';

export interface SoakCustomer {
  /** Returns a function that posts the same message to ingest on every call. */
  createRequest: (text: string) => Promise<() => Promise<Response>>;
  /** Returns the text of every reply received so far, in order of arrival. */
  fetchReplies: () => Promise<string[]>;
  /** Undefined on the web channel, which has no platform. */
  standIn?: StandInCustomer;
}

interface Target {
  workspace: Workspace;
  ingestUrl: string;
  credentials: Credentials;
}

function createPlatformCustomer(target: Target, platform: Platform): SoakCustomer {
  const { workspace, ingestUrl, credentials } = target;
  const { playgroundUrl } = local;
  const userId = randomUUID();
  const standIn = standInCustomer(workspace, platform, userId);

  return {
    standIn,
    async createRequest(text) {
      const { id, push } = messagePush[platform](credentials, { userId, text });
      // The stand-in accepts replies only to a message id that it has registered.
      const earlier = [{ platform, userId, id, at: new Date(), replies: 0 }];
      const registration: Registration = { credentials, ingestUrl, playgroundUrl, earlier };
      const businessUrl = `${playgroundUrl}/standins/businesses/${workspace.code}`;
      await askStandIns('PUT', businessUrl, registration);
      return () => sendPush(ingestUrl, workspace.code, push);
    },
    fetchReplies: async () => (await standIn.received()).flatMap(({ text }) => text ?? []),
  };
}

async function createWebCustomer({ workspace, ingestUrl }: Target): Promise<SoakCustomer> {
  const visitor = await newVisitor(workspace, undefined, ingestUrl);
  const replies: string[] = [];
  let cursor = 0;

  return {
    async createRequest(text) {
      const id = randomUUID();
      return () => visitor.request('messages', { id, text });
    },
    async fetchReplies() {
      for (;;) {
        const requestedCursor = cursor;
        const feed = await visitor.read(requestedCursor, 'wait=0');
        if (feed.messages.length === 0) return replies;
        // A concurrent call has already consumed this page.
        if (cursor !== requestedCursor) continue;
        cursor = feed.cursor;
        for (const { sender, text } of feed.messages) if (sender === 'agent') replies.push(text);
      }
    },
  };
}

/** Connects all four channels, and spreads `count` customers evenly over them. */
export async function createCustomers(workspace: Workspace, ingestUrl: string, count: number) {
  const { credentials } = await connectStandIns({ workspace, ingestUrl });
  const target = { workspace, ingestUrl, credentials };
  const customers: SoakCustomer[] = [];
  for (let index = 0; index < count; index += 1) {
    const channel = CHANNELS[index % CHANNELS.length];
    customers.push(
      channel === 'web' ? await createWebCustomer(target) : createPlatformCustomer(target, channel),
    );
  }
  return customers;
}
