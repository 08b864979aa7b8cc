import { afterAll, describe, expect, test } from 'vitest';
import { standInCustomer } from '../../dev/standins/client';
import { paths } from '../../domain/paths';
import { storeChannel } from '../../functions/src/channels/storeChannel';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { claim } from '../../functions/src/delivery/claim';
import { ingest } from '../../functions/src/ingest';
import { db } from '../../functions/src/shared/firebase';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { connectedTeam, conversationWith, openChat } from '../support/channels';
import { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../support/customer';
import { serveFunction } from '../support/functions';
import { eventsOf, inMinutes } from '../support/stored';
import { fireMessageTrigger } from '../support/triggers';
import { newTeam } from '../support/workspace';

const server = await serveFunction(ingest);
afterAll(server.stop);

const FOUR = ['1', '2', '3', '4'];

describe.concurrent('delivery', () => {
  test('a web reply is numbered and answers the customer, and stays sent until it is fetched', async () => {
    const { workspace, alice } = await newTeam();
    const thread = await agentAccepts(alice, await customerWrites(workspace, 'Lin', 'Hello'));
    const first = await agentWrites(alice, thread, 'One');
    const second = await agentWrites(alice, thread, 'Two');
    await Promise.all(
      [second, first, second].map((message) => fireMessageTrigger(workspace.id, message)),
    );

    const [hello, ...replies] = (await messagesOf(thread)).filter(({ kind }) => kind === 'text');
    const stamp = { customerId: thread.customerId, queued: false, deliveryState: 'sent' };
    expect(replies).toMatchObject([1, 2].map((step) => ({ ...stamp, seq: hello.seq + step })));
    expect(await reread(thread)).toMatchObject({
      preview: { sender: 'agent', text: 'Two' },
      lastMessageAt: second.sentAt,
      firstResponseAt: first.sentAt,
      awaitingReply: false,
      version: thread.version,
    });
    expect(
      (await eventsOf(workspace)).filter(({ type }) => type === 'firstResponse'),
    ).toMatchObject([
      { agentId: alice.id, durationMs: first.sentAt.getTime() - thread.createdAt.getTime() },
    ]);
  });

  test.each(['wechat', 'qq', 'app'] as const)(
    '%s gets replies in order and once, though triggers repeat and overtake',
    async (platform) => {
      const { alice, thread, customer, fire, texts } = await openChat(server.url, platform);
      const written = [];
      const triggers = [];
      for (const text of FOUR) {
        written.unshift(await agentWrites(alice, thread, text));
        if (text !== '1') triggers.push(...written.map(fire));
      }
      await Promise.all(triggers);

      expect(await texts()).toEqual(FOUR);
      expect((await customer.chat()).attempts).toBe(4);
      expect((await messagesOf(thread)).slice(-4)).toMatchObject(
        FOUR.map(() => ({ deliveryState: 'delivered', queued: false })),
      );
      expect(await reread(thread)).toMatchObject({
        repliesUsed: platform === 'app' ? 0 : 4,
        preview: { text: '4' },
      });
    },
  );

  test('a stalled reply holds up those behind it, and no other conversation', async () => {
    const { workspace, alice, thread, customer, reply, texts } = await openChat(
      server.url,
      'wechat',
    );
    const other = standInCustomer(workspace, 'wechat', 'wu');
    await other.write('Hello');
    const otherThread = await agentAccepts(
      alice,
      await conversationWith(workspace, 'wechat', 'wu'),
    );
    const quick = await agentWrites(alice, otherThread, 'Quick');

    await customer.behave('stall');
    const stalled = reply('First');
    await expect.poll(customer.chat).toMatchObject({ attempts: 1 });
    expect(await reply('Second')).toMatchObject({ deliveryState: 'sent', queued: true });
    expect((await reread(thread)).preview.text).toBe('Second');

    await fireMessageTrigger(workspace.id, quick);
    expect(await other.received()).toMatchObject([{ text: 'Quick' }]);
    expect(await texts()).toEqual([]);

    await customer.behave('normal');
    await stalled;
    expect(await texts()).toEqual(['First', 'Second']);
  });

  test('the sweep sends what a lost trigger left, and what a dead worker held once its lease ends', async () => {
    const { workspace, alice, thread, texts } = await openChat(server.url, 'app');
    const neighbour = await openChat(server.url, 'app');
    await agentWrites(neighbour.alice, neighbour.thread, 'Not this workspace’s');
    await agentWrites(alice, thread, 'No trigger');
    await sweepWorkspace(workspace, new Date());

    await agentWrites(alice, thread, 'Crashed');
    await claim(workspace.id, thread.id, new Date());
    await sweepWorkspace(workspace, new Date());
    expect(await texts()).toEqual(['No trigger']);
    await sweepWorkspace(workspace, inMinutes(2));
    expect(await texts()).toEqual(['No trigger', 'Crashed']);
    expect(await neighbour.texts()).toEqual([]);
  });

  test('a WeChat send that outlives its lease is not sent again by the next worker', async () => {
    const { workspace, customer, reply, texts } = await openChat(server.url, 'wechat');
    await customer.behave('stall');
    const overdue = reply('Once');
    await expect.poll(customer.chat).toMatchObject({ attempts: 1 });
    await sweepWorkspace(workspace, inMinutes(2));
    await customer.behave('normal');

    expect(await overdue).toMatchObject({
      deliveryState: 'failed',
      failure: { reason: 'unconfirmed' },
    });
    expect(await texts()).toEqual(['Once']);
  });

  test('a reply and the close behind it outlast an outage, in order', async () => {
    const { workspace, alice, thread, customer, reply, texts } = await openChat(server.url, 'app');
    await customer.behave('busy');
    expect(await reply('Goodbye')).toMatchObject({ deliveryState: 'sent', queued: true });
    await closeByServer(workspace.id, thread.id, alice);
    await customer.behave('normal');
    await sweepWorkspace(workspace, inMinutes(1));

    expect(await texts()).toEqual(['Goodbye', 'closed']);
    expect((await messagesOf(thread)).at(-1)).toMatchObject({
      kind: 'note',
      seq: null,
      customerId: null,
      queued: false,
    });
  });

  test('a reply that never gets through fails, and on a closed conversation is owed until Retry', async () => {
    const chat = await openChat(server.url, 'app');
    const { workspace, alice, bob, thread, customer } = chat;
    await customer.behave('busy');
    const message = await chat.reply('Your refund is on its way');
    await closeByServer(workspace.id, thread.id, alice);
    await customer.behave('busy', 1);
    await sweepWorkspace(workspace, inMinutes(16));

    expect((await chat.stateOf(message)).failure).toEqual({
      reason: 'unreachable',
      detail: 'HTTP 503',
    });
    expect(await reread(thread)).toMatchObject({ failedReplies: 1, owedReply: true });
    const events = (await eventsOf(workspace)).filter(({ type }) => type.startsWith('reply'));
    expect(events.map(({ type }) => type).sort()).toEqual(['replyFailed', 'replyOwed']);

    await expect(chat.retry(message, bob)).rejects.toMatchObject({
      details: { reason: 'notYours' },
    });
    await Promise.all([chat.retry(message), chat.retry(message)]);
    expect(await chat.stateOf(message)).toMatchObject({
      deliveryState: 'delivered',
      failure: null,
    });
    expect(await chat.texts()).toEqual(['closed', 'Your refund is on its way']);
    expect(await reread(thread)).toMatchObject({ failedReplies: 0, owedReply: false });
  });

  test('a reply on a channel that has been switched off fails, and says so', async () => {
    const { workspace, credentials, reply, texts } = await openChat(server.url, 'qq');
    await storeChannel(workspace.id, {
      channel: 'qq',
      enabled: false,
      settings: { appId: credentials.qq.appId },
    });
    expect(await reply('Hi')).toMatchObject({ failure: { reason: 'channelOff' } });
    expect(await texts()).toEqual([]);
  });

  test('an automatic reply uses the allowance, answers nothing and is no first response', async () => {
    const { workspace } = await connectedTeam(server.url);
    await db
      .doc(paths.workspace(workspace.id))
      .update({ businessHours: Array(7).fill(null), awayMessage: 'We are closed' });
    const customer = standInCustomer(workspace, 'wechat', 'lin');
    await customer.write('Hello');
    await sweepWorkspace(workspace, new Date());

    expect(await customer.received()).toMatchObject([{ text: 'We are closed' }]);
    expect(await conversationWith(workspace, 'wechat', 'lin')).toMatchObject({
      repliesUsed: 1,
      awaitingReply: true,
      firstResponseAt: null,
    });
  });
});
