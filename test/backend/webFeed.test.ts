import { DocumentReference } from 'firebase-admin/firestore';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import type { Agent } from '../../domain/agent';
import { HOUR_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { FEED_PAGE_SIZE, type ChatFeed } from '../../domain/webChat';
import type { Workspace } from '../../domain/workspace';
import { ingest, transferConversation } from '../../functions/src';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { deliverMessage } from '../../functions/src/delivery/deliver';
import { db } from '../../functions/src/shared/firebase';
import { agentAccepts, agentWrites, messagesOf, reread } from '../support/customer';
import { callAs, serveFunction } from '../support/functions';
import { newVisitor } from '../support/visitor';
import { newTeam, updateAgent } from '../support/workspace';

const server = await serveFunction(ingest);
afterAll(server.stop);
// Longer than a test may take, so a held request can end only with news.
beforeEach(() => void vi.stubEnv('WIDGET_HOLD_SECONDS', '600'));

type Chat = Awaited<ReturnType<typeof startChat>>;

async function startChat(workspace: Workspace) {
  const visitor = await newVisitor(workspace, undefined, server.url);
  await visitor.write('Hello');
  const id = String((await visitor.read()).status.conversationId);
  const close = () => closeByServer(workspace.id, id, null);
  return { ...visitor, id, workspaceId: workspace.id, close };
}

async function reply(agent: Agent, chat: Chat, text: string, kind?: 'note') {
  await deliverMessage(chat.workspaceId, await agentWrites(agent, chat, text, kind));
}

/** Holds a request as the widget does, and gives what it brings after the change. */
async function newsOf(chat: Chat, change: () => Promise<unknown>) {
  const { cursor, status } = await chat.read();
  const [news] = await Promise.all([chat.read(cursor, `tag=${status.tag}`), change()]);
  return news;
}

const textsOf = ({ messages }: ChatFeed) => messages.map(({ text }) => text);

test('a held request ends with the reply, and fetching it makes it delivered', async () => {
  const { workspace, alice } = await newTeam();
  const chat = await startChat(workspace);
  await agentAccepts(alice, chat);
  const lastState = async () => (await messagesOf(chat)).at(-1)?.deliveryState;

  await reply(alice, chat, 'One');
  expect(await lastState()).toBe('sent');
  const { cursor } = await chat.read();
  expect(await lastState()).toBe('delivered');

  const [news] = await Promise.all([chat.read(cursor), reply(alice, chat, 'Two')]);
  expect(textsOf(news)).toEqual(['Two']);
  expect(await lastState()).toBe('delivered');

  const nothing = { messages: [], cursor: news.cursor };
  expect(await chat.read(news.cursor, 'wait=0')).toMatchObject(nothing);
  vi.stubEnv('WIDGET_HOLD_SECONDS', '0.05');
  expect(await chat.read(news.cursor)).toMatchObject(nothing);
});

test('a reply that ends the widget’s held request is delivered once it asks again', async () => {
  const { workspace, alice } = await newTeam();
  const chat = await startChat(workspace);
  await agentAccepts(alice, chat);
  const { cursor, status } = await chat.read();

  // The request is pending once its customer, conversation and typing listeners have fired.
  const recordSnapshot = vi.fn();
  const { onSnapshot } = DocumentReference.prototype;
  const spy = vi.spyOn(DocumentReference.prototype, 'onSnapshot');
  spy.mockImplementation(function (this: DocumentReference, onNext, onError) {
    return onSnapshot.call(this, (snapshot) => recordSnapshot(onNext(snapshot)), onError);
  });
  const held = chat.read(cursor, `tag=${status.tag}`);
  await expect.poll(() => recordSnapshot.mock.calls.length).toBe(3);
  spy.mockRestore();

  await reply(alice, chat, 'Still there?');
  expect(await held).toMatchObject({ messages: [{ text: 'Still there?' }], cursor });
  expect((await messagesOf(chat)).at(-1)?.deliveryState).toBe('sent');
  expect((await chat.read(cursor, `tag=${status.tag}`)).cursor).toBe(cursor + 1);
  expect((await messagesOf(chat)).at(-1)?.deliveryState).toBe('delivered');
});

test('a long history comes in pages, with nothing skipped', async () => {
  const { workspace, alice } = await newTeam();
  const chat = await startChat(workspace);
  await agentAccepts(alice, chat);
  const replies = Array.from({ length: FEED_PAGE_SIZE }, (_, index) => `Reply ${index}`);
  await Promise.all(replies.map((text) => agentWrites(alice, chat, text)));
  await reply(alice, chat, 'The last');

  const first = await chat.read();
  const allTexts = [...textsOf(first), ...textsOf(await chat.read(first.cursor))];
  expect(first.messages).toHaveLength(FEED_PAGE_SIZE);
  expect(allTexts.sort()).toEqual(['Hello', ...replies, 'The last'].sort());
});

test('private notes, transfer notes and agents’ identities never reach the visitor', async () => {
  const { workspace, alice, bob } = await newTeam({ autoAssign: false });
  const chat = await startChat(workspace);
  const { version } = await agentAccepts(alice, chat);
  await reply(alice, chat, 'SECRET note', 'note');
  await updateAgent(bob, { status: 'online' });
  const transfer = { conversationId: chat.id, version, toAgentId: bob.id, note: 'SECRET too' };
  await callAs(alice, transferConversation, transfer);
  await reply(bob, chat, 'Let me look');

  const feed = await chat.read();
  expect(textsOf(feed)).toEqual(['Hello', 'Let me look']);
  expect(JSON.stringify(feed)).not.toMatch(new RegExp(`SECRET|Alice|Bob|${alice.id}|${bob.id}`));
});

test('history spans the visitor’s conversations, and starts again after an erasure', async () => {
  const { workspace, alice } = await newTeam();
  const chat = await startChat(workspace);
  const { customerId } = await agentAccepts(alice, chat);
  const { cursor } = await chat.read();
  await reply(alice, chat, 'Goodbye');
  await chat.close();
  const closedAt = new Date(Date.now() - 73 * HOUR_MS);
  await db.doc(paths.conversation(workspace.id, chat.id)).update({ closedAt });
  await chat.write('Me again');

  const feed = await chat.read(cursor);
  expect(textsOf(feed)).toEqual(['Goodbye', 'Me again']);
  expect(feed.status.conversationId).not.toBe(chat.id);
  expect(textsOf(await chat.read())).toEqual(['Hello', 'Goodbye', 'Me again']);

  await db.recursiveDelete(db.collection(paths.conversations(workspace.id)));
  await db.doc(paths.customer(workspace.id, customerId)).delete();
  expect(await chat.read(feed.cursor)).toMatchObject({ messages: [], cursor: 0 });
});

test('the place in the queue moves up, and an agent’s arrival is news', async () => {
  const { workspace, alice } = await newTeam();
  const first = await startChat(workspace);
  const second = await startChat(workspace);
  expect((await second.read()).status).toMatchObject({ state: 'waiting', queuePlace: 2 });

  const { status } = await newsOf(first, () => agentAccepts(alice, first));
  expect(status).toMatchObject({ state: 'active', queuePlace: null, away: false });
  expect((await second.read()).status.queuePlace).toBe(1);
});

test('typing is a bare time both ways, written at most once in a few seconds', async () => {
  const { workspace, alice } = await newTeam();
  const chat = await startChat(workspace);
  await agentAccepts(alice, chat);

  const visitors = db.doc(paths.typing(workspace.id, chat.id, 'customer'));
  await chat.request('typing', { text: 'unsent words' });
  expect(Object.keys((await visitors.get()).data() ?? {})).toEqual(['at']);
  const { writeTime } = await visitors.set({ at: new Date(Date.now() + HOUR_MS) });
  await chat.request('typing', {});
  expect((await visitors.get()).updateTime).toEqual(writeTime);

  const agents = db.doc(paths.typing(workspace.id, chat.id, 'agent'));
  const typing = await newsOf(chat, () => agents.set({ at: new Date(Date.now() + HOUR_MS) }));
  expect(typing.status.typingMs).toBeGreaterThan(0);
  await agents.set({ at: new Date() });
  await reply(alice, chat, 'Done typing');
  expect((await chat.read()).status.typingMs).toBe(0);
});

test('a closed conversation is rated once, by its own visitor', async () => {
  const { workspace, alice } = await newTeam();
  const [chat, other] = [await startChat(workspace), await startChat(workspace)];
  const rate = async (body: object, by = chat) => (await by.request('rating', body)).status;
  await agentAccepts(alice, chat);
  expect(await rate({ score: 5 })).toBe(409);

  expect((await newsOf(chat, chat.close)).status).toMatchObject({ state: 'closed', canRate: true });
  for (const score of [0, 6, 2.5, '5']) expect(await rate({ score })).toBe(400);
  expect(await rate({ score: 5, comment: 'x'.repeat(501) })).toBe(400);
  expect(await rate({ score: 1, conversationId: chat.id }, other)).toBe(404);

  const rating = { score: 4, comment: 'Quick 谢谢' };
  expect(await Promise.all([rate(rating), rate(rating)])).toEqual([200, 200]);
  expect(await rate({ score: 1 })).toBe(409);
  expect((await reread(chat)).rating).toMatchObject(rating);
  expect((await chat.read()).status.canRate).toBe(false);

  const events = await db.collection(paths.events(workspace.id)).where('type', '==', 'rated').get();
  const rated = events.docs.map((event) => event.data());
  expect(rated).toMatchObject([{ score: 4, agentId: alice.id, channel: 'web' }]);
  expect(JSON.stringify(rated)).not.toContain('Quick');
});
