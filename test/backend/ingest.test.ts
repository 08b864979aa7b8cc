import { Query } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { paths } from '../../domain/paths';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { readImage } from '../../functions/src/images/store';
import { db } from '../../functions/src/shared/firebase';
import { agentAccepts, customerWrites, messagesOf } from '../support/customer';
import { backdate, conversationsOf, inMinutes } from '../support/stored';
import { newTeam, updateAgent } from '../support/workspace';

const FIVE = ['1', '2', '3', '4', '5'];

test('five first messages that arrive together make one conversation with all five', async () => {
  const { workspace } = await newTeam();
  await Promise.all(FIVE.map((text) => customerWrites(workspace, 'Lin', text)));

  const conversations = await conversationsOf(workspace);
  expect(conversations).toMatchObject([{ state: 'waiting', unreadForAgent: 5, version: 1 }]);
  const messages = await messagesOf(conversations[0]);
  expect(messages.map(({ text }) => text).sort()).toEqual(FIVE);
  expect(messages.map(({ seq }) => seq - messages[0].seq)).toEqual([0, 1, 2, 3, 4]);
});

test('first photos that arrive together leave no bytes outside their conversation', async () => {
  const { workspace } = await newTeam();
  const create = { width: 4, height: 3, channels: 3, background: 'teal' };
  const content = { kind: 'image', bytes: await sharp({ create }).png().toBuffer() };
  const [thread] = await Promise.all(
    FIVE.map(() => customerWrites(workspace, 'Lin', '', { content })),
  );

  const parents = await db.collection(paths.conversations(workspace.id)).listDocuments();
  expect(parents.map(({ id }) => id)).toEqual([thread.id]);
  const place = { workspaceId: workspace.id, conversationId: thread.id };
  const images = (await messagesOf(thread)).map(({ id }) => readImage({ ...place, messageId: id }));
  expect(await Promise.all(images)).toMatchObject(FIVE.map(() => ({ bytes: content.bytes })));
});

test('a webhook that repeats while the first is running makes one message', async () => {
  const { workspace } = await newTeam();
  const repeat = () => customerWrites(workspace, 'Lin', 'Hello', { channelMessageId: 'm1' });
  const [conversation] = await Promise.all(FIVE.map(repeat));

  expect(await conversationsOf(workspace)).toMatchObject([{ unreadForAgent: 1 }]);
  expect(await messagesOf(conversation)).toHaveLength(1);
});

test('a late repeat neither reopens a conversation nor lands in the next one', async () => {
  const { workspace } = await newTeam();
  const repeat = () => customerWrites(workspace, 'Lin', 'Hello', { channelMessageId: 'm1' });
  const first = await repeat();
  await closeByServer(workspace.id, first.id, null);
  expect(await repeat()).toMatchObject({ state: 'closed' });

  await backdate(first, { closedAt: inMinutes(-72 * 60 - 1) });
  const second = await customerWrites(workspace, 'Lin', 'Me again');
  await repeat();
  expect(second.id).not.toBe(first.id);
  expect(await messagesOf(second)).toMatchObject([{ text: 'Me again' }]);
});

test('a second message leaves the version alone', async () => {
  const { workspace, alice } = await newTeam();
  const { version } = await agentAccepts(alice, await customerWrites(workspace, 'Lin', 'Hello'));
  expect(await customerWrites(workspace, 'Lin', 'Hello?')).toMatchObject({
    version,
    subject: 'Hello',
    preview: { text: 'Hello?' },
    unreadForAgent: 2,
  });
});

test('text is kept whole up to 20,000 characters and refused beyond', async () => {
  const { workspace } = await newTeam();
  const longest = '😀'.repeat(20_000);
  const conversation = await customerWrites(workspace, 'Lin', longest);
  await expect(customerWrites(workspace, 'Lin', `${longest}!`)).rejects.toThrow('over 20000');
  await expect(customerWrites(workspace, 'Lin', ' \n')).rejects.toThrow('empty');
  expect(await messagesOf(conversation)).toMatchObject([{ text: longest }]);
});

test('half an emoji does not cost the customer their message', async () => {
  const { workspace } = await newTeam();
  const conversation = await customerWrites(workspace, 'Lin', 'Thanks 😀'.slice(0, -1));
  expect(await messagesOf(conversation)).toMatchObject([{ text: 'Thanks \ufffd' }]);
});

test('a nameless customer gets a name, until the channel supplies one', async () => {
  const { workspace } = await newTeam();
  expect(await customerWrites(workspace, 'u1', 'Hi', { displayName: ' ' })).toMatchObject({
    customerName: expect.stringMatching(/^Visitor [0-9A-F]{4}$/),
    customerNamed: false,
  });
  await customerWrites(workspace, 'u1', 'Hi', { displayName: '林小雨' });
  expect(await customerWrites(workspace, 'u1', 'Hi', { displayName: null })).toMatchObject({
    customerName: '林小雨',
    customerNamed: true,
  });
});

test('an assignment that fails does not fail the message', async () => {
  const { workspace, alice } = await newTeam();
  await updateAgent(alice, { status: 'online', role: 'a damaged record' });
  expect(await customerWrites(workspace, 'Lin', 'Hello')).toMatchObject({ state: 'waiting' });
});

test('an assignment that stalls does not block the acknowledgement', async (context) => {
  const { workspace } = await newTeam();
  const querySpy = vi.spyOn(Query.prototype, 'get').mockReturnValue(new Promise(() => {}));
  context.onTestFinished(() => querySpy.mockRestore());

  expect(await customerWrites(workspace, 'Lin', 'Hello')).toMatchObject({ state: 'waiting' });
  expect(querySpy).toHaveBeenCalled();
});

test('the away message goes once in each closed period, and answers nothing', async (context) => {
  const businessHours = Array(7).fill({ opens: 9 * 60, closes: 18 * 60 });
  const { workspace } = await newTeam({ timeZone: 'UTC', businessHours, awayMessage: 'Back at 9' });
  context.onTestFinished(() => vi.useRealTimers());

  let conversation;
  for (const time of ['01T17:00', '01T19:00', '02T03:00', '02T10:00', '02T18:30']) {
    vi.setSystemTime(new Date(`2030-04-${time}Z`));
    conversation = await customerWrites(workspace, 'Lin', time);
  }
  const texts = (await messagesOf(conversation)).map(({ text }) => text).join(', ');
  expect(texts).toBe('01T17:00, 01T19:00, Back at 9, 02T03:00, 02T10:00, 02T18:30, Back at 9');
  expect(conversation).toMatchObject({ awaitingReply: true, firstResponseAt: null });
});
