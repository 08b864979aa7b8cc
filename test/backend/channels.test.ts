import express from 'express';
import * as logger from 'firebase-functions/logger';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../dev/stack/listen';
import { standIns } from '../../dev/standins';
import { rawBodies } from '../../dev/standins/body';
import { standInCustomer } from '../../dev/standins/client';
import { connectStandIns } from '../../dev/standins/connect';
import { ChannelRecord } from '../../domain/channels';
import type { Channel } from '../../domain/fields';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { saveChannel, testChannel } from '../../functions/src/channels';
import {
  closeConversation,
  transferConversation,
} from '../../functions/src/conversations/callables';
import { ingest } from '../../functions/src/ingest';
import { db } from '../../functions/src/shared/firebase';
import { requireRecord } from '../../functions/src/shared/records';
import { saveTag, tagConversation } from '../../functions/src/tags';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { connectedTeam, openChat } from '../support/channels';
import { agentAccepts, agentWrites, messagesOf } from '../support/customer';
import { callAs, serveFunction } from '../support/functions';
import { conversationsOf } from '../support/stored';
import { fireMessageTrigger } from '../support/triggers';
import { newVisitor } from '../support/visitor';
import { newTeam } from '../support/workspace';

vi.mock('firebase-functions/logger');

const server = await serveFunction(ingest);
afterAll(server.stop);

const PLATFORMS = ['wechat', 'qq', 'app'] as const;
const refusal = (reason: string) => ({ details: { reason } });

async function recordOf({ id }: Workspace, channel: Channel) {
  return (await requireRecord(ChannelRecord, paths.channel(id, channel))).data;
}

test('only a supervisor saves or tests a channel, and it must be whole and safe', async () => {
  const { supervisor, alice } = await newTeam();
  const qq = {
    channel: 'qq',
    enabled: true,
    settings: { appId: '1' },
    secrets: { appSecret: 'a-qq-secret' },
  };
  const app = {
    channel: 'app',
    enabled: true,
    settings: { callbackUrl: server.url },
    secrets: { secret: `whsec_${'a'.repeat(32)}` },
  };
  const cases = [
    ['supervisorsOnly', alice, saveChannel, qq],
    ['supervisorsOnly', alice, testChannel, { channel: 'web' }],
    ['channelNotSetUp', supervisor, saveChannel, { ...qq, secrets: {} }],
    ['channelNotSetUp', supervisor, testChannel, { channel: 'qq' }],
    ['invalidInput', supervisor, saveChannel, { ...qq, secrets: { appSecret: 'short' } }],
    ['addressNotAllowed', supervisor, saveChannel, app],
  ] as const;
  for (const [reason, agent, callable, input] of cases) {
    await expect(callAs(agent, callable, input)).rejects.toMatchObject(refusal(reason));
  }
});

test('secrets stay out of the record that supervisors read, and outlast a save that leaves them out', async () => {
  const { workspace, supervisor, credentials } = await connectedTeam(server.url);
  const { appId, ...secrets } = credentials.wechat;
  const save = (change: object) =>
    callAs(supervisor, saveChannel, {
      channel: 'wechat',
      enabled: true,
      settings: { appId },
      ...change,
    });
  const customer = standInCustomer(workspace, 'wechat', 'lin');

  await save({ enabled: false, secrets: { token: secrets.token } });
  await expect(customer.write('Hello')).rejects.toThrow('channel_off');
  await save({});
  await customer.write('Hello');
  const record = JSON.stringify((await db.doc(paths.channel(workspace.id, 'wechat')).get()).data());
  for (const secret of Object.values(secrets)) expect(record).not.toContain(secret);
});

test('Test connection names the address to allow, and a test that passes clears the error', async () => {
  const { workspace, supervisor, changeStanding } = await connectedTeam(server.url);
  const tryIt = async (channel: Channel) =>
    (await callAs(supervisor, testChannel, { channel })).failure;

  await changeStanding({ ipAllowed: false });
  expect(await tryIt('wechat')).toEqual({ reason: 'ipNotAllowed', detail: '203.0.113.7' });
  expect(await tryIt('qq')).toMatchObject({ reason: 'ipNotAllowed' });
  expect((await recordOf(workspace, 'wechat')).lastError).toMatchObject({ detail: '203.0.113.7' });

  await changeStanding({ ipAllowed: true });
  const secrets = { appSecret: 'a-wrong-secret', secret: `whsec_${'a'.repeat(32)}` };
  for (const channel of PLATFORMS) {
    expect(await tryIt(channel)).toBeNull();
    const record = await recordOf(workspace, channel);
    expect(record.lastError).toBeNull();
    await callAs(supervisor, saveChannel, { ...record, secrets });
    expect(await tryIt(channel)).toMatchObject({ reason: 'badCredentials' });
  }
});

test('health shows the last message and error without a write for each, and logs hold no text or secret', async () => {
  const { workspace, credentials, customer, reply } = await openChat(server.url, 'wechat');
  await customer.behave('refuse');
  await reply('Private words');
  const record = await recordOf(workspace, 'wechat');
  expect(record).toMatchObject({
    lastMessageAt: expect.any(Date),
    lastError: { reason: 'recipientUnavailable' },
  });

  await customer.write('Private words');
  await reply('Private words');
  expect(await recordOf(workspace, 'wechat')).toEqual(record);

  const logged = JSON.stringify(
    [logger.warn, logger.error, logger.info].map((log) => vi.mocked(log).mock.calls),
  );
  expect(logged).toContain('43004');
  for (const secret of ['Private words', ...Object.values(credentials.wechat)])
    expect(logged).not.toContain(secret);
});

test('notes, tags and transfer notes appear in nothing that any of the four channels receives', async () => {
  const wire: string[] = [];
  const tapped = await listen(
    express()
      .use(rawBodies, (request, _response, next) => {
        wire.push(`${request.url} ${JSON.stringify(request.headers)} ${request.body}`);
        next();
      })
      .use(standIns()),
  );
  vi.stubEnv('WECHAT_API_URL', `${tapped.url}/wechat`)
    .stubEnv('QQ_API_URL', `${tapped.url}/qq`)
    .stubEnv('OUTBOUND_ALLOWED_ORIGINS', tapped.url);
  onTestFinished(() => tapped.stop().then(() => void vi.unstubAllEnvs()));

  const { workspace, supervisor, alice } = await newTeam();
  await connectStandIns({ workspace, ingestUrl: server.url, playgroundUrl: tapped.url });
  const customers = PLATFORMS.map((platform) =>
    standInCustomer(workspace, platform, 'lin', tapped.url),
  );
  const visitor = await newVisitor(workspace, 'Lin', server.url);
  await Promise.all([...customers, visitor].map((customer) => customer.write('Hello')));
  const tagId = crypto.randomUUID();
  await callAs(supervisor, saveTag, { id: tagId, name: 'CONFIDENTIAL tag' });

  for (const thread of await conversationsOf(workspace)) {
    const conversationId = thread.id;
    const { version } = await agentAccepts(alice, thread);
    await agentWrites(alice, thread, 'CONFIDENTIAL note', 'note');
    const misqueued = await agentWrites(supervisor, thread, 'CONFIDENTIAL advice', 'note');
    await db
      .doc(paths.message(workspace.id, conversationId, misqueued.id))
      .update({ queued: true });
    await callAs(alice, tagConversation, { conversationId, tagId, tagged: true });
    await callAs(supervisor, transferConversation, {
      conversationId,
      version,
      toAgentId: supervisor.id,
      note: 'CONFIDENTIAL transfer',
    });
    await agentWrites(supervisor, thread, 'Welcome');
    await callAs(supervisor, closeConversation, { conversationId, version: version + 1 });
    await Promise.all(
      (await messagesOf(thread)).map((message) => fireMessageTrigger(workspace.id, message)),
    );
  }
  await sweepWorkspace(workspace, new Date());
  wire.push(JSON.stringify(await visitor.read()));

  expect(wire.filter((request) => request.includes('Welcome'))).toHaveLength(4);
  expect(
    wire.filter((request) => request.includes('CONFIDENTIAL') || request.includes(tagId)),
  ).toEqual([]);
  expect(await Promise.all(customers.map((customer) => customer.received()))).toMatchObject([
    [{ text: 'Welcome' }],
    [{ text: 'Welcome' }],
    [{ text: 'Welcome' }, { kind: 'closed', text: null }],
  ]);
});
