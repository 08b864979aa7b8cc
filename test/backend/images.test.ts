import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import type { Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { agentMessage, type ImageSize } from '../../domain/message';
import { paths } from '../../domain/paths';
import { images } from '../../functions/src';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { readImage, storeImage } from '../../functions/src/images/store';
import { db } from '../../functions/src/shared/firebase';
import { signInClient } from '../support/client';
import { agentAccepts, customerWrites } from '../support/customer';
import { serveFunction } from '../support/functions';
import { noisePicture } from '../support/pictures';
import { newAgent, newTeam, updateAgent } from '../support/workspace';

const server = await serveFunction(images);
const [{ workspace, supervisor, alice, bob }, others] = await Promise.all([newTeam(), newTeam()]);
const photo = await noisePicture(40, 30).jpeg().toBuffer();
const tokens = new Map<string, string>();
afterAll(server.stop);

async function ask(agent: Agent, conversation: Conversation, messageId: string, body?: Buffer) {
  if (!tokens.has(agent.id)) {
    const client = await signInClient(agent);
    tokens.set(agent.id, await client.idToken());
    await client.close();
  }
  return fetch(`${server.url}/${conversation.id}/${messageId}`, {
    method: body ? 'PUT' : 'GET',
    headers: { Authorization: `Bearer ${tokens.get(agent.id)}`, 'Content-Type': 'image/jpeg' },
    body,
  });
}

async function alicesConversation() {
  return agentAccepts(alice, await customerWrites(workspace, randomUUID(), 'Hello'));
}

test('an image is served to those who may read its conversation, and to nobody else', async () => {
  const content = { kind: 'image', bytes: photo } as const;
  const conversation = await customerWrites(workspace, 'Mia', '', { content });
  const id = conversation.lastCustomerMessageId;
  const leaver = await newAgent(workspace, 'Leaver');
  const statuses = () =>
    Promise.all(
      [alice, bob, supervisor, leaver, others.supervisor].map(
        async (agent) => (await ask(agent, conversation, id)).status,
      ),
    );

  expect(await statuses()).toEqual([200, 200, 200, 200, 404]);
  await agentAccepts(alice, conversation);
  expect(await statuses()).toEqual([200, 403, 200, 403, 404]);
  await closeByServer(workspace.id, conversation.id, null);
  await updateAgent(leaver, { active: false });
  expect(await statuses()).toEqual([200, 200, 200, 403, 404]);
  expect((await fetch(`${server.url}/${conversation.id}/${id}`)).status).toBe(401);
});

test('an image of several chunks comes back byte for byte, with the type of its content', async () => {
  const conversation = await alicesConversation();
  const id = randomUUID();
  const large = await noisePicture(1300, 1300).png({ compressionLevel: 0 }).toBuffer();

  const stored = await ask(alice, conversation, id, large);
  expect(await stored.json()).toEqual({ width: 1300, height: 1300 });
  const served = await ask(alice, conversation, id);
  expect(served.headers.get('Content-Type')).toBe('image/png');
  expect(large.equals(Buffer.from(await served.arrayBuffer()))).toBe(true);
});

test('only the assignee uploads, and only a whole image of at most 5 MB', async () => {
  const conversation = await alicesConversation();
  const refusal = async (agent: Agent, body: Buffer, id: string = randomUUID()) =>
    (await (await ask(agent, conversation, id, body)).json()).error?.code;

  expect(await refusal(bob, photo)).toBe('notYours');
  expect(await refusal(supervisor, photo)).toBe('notYours');
  expect(await refusal(alice, photo, conversation.lastCustomerMessageId)).toBe('notYours');
  expect(await refusal(alice, photo, 'not-an-id')).toBe('invalid_request');
  expect(await refusal(alice, Buffer.from('<html>'))).toBe('invalid_image');
  expect(await refusal(alice, Buffer.concat([photo], 7_000_000))).toBe('image_too_large');
  await closeByServer(workspace.id, conversation.id, null);
  expect(await refusal(alice, photo)).toBe('notYours');

  const kept = db.doc(paths.image(workspace.id, conversation.id, 'any')).parent;
  expect(await kept.listDocuments()).toEqual([]);
});

test('a sent image cannot be replaced, and its upload can be repeated after a close', async () => {
  const conversation = await alicesConversation();
  const ids = { clientId: randomUUID(), conversationId: conversation.id, agentId: alice.id };
  const imageSize: ImageSize = await (await ask(alice, conversation, ids.clientId, photo)).json();
  await db
    .doc(paths.message(workspace.id, conversation.id, ids.clientId))
    .create({ ...agentMessage(ids, { kind: 'image', imageSize }), sentAt: new Date() });
  await closeByServer(workspace.id, conversation.id, null);

  const another = await noisePicture(9, 9).png().toBuffer();
  expect(await (await ask(alice, conversation, ids.clientId, another)).json()).toEqual(imageSize);
  const served = await ask(alice, conversation, ids.clientId);
  expect(Buffer.from(await served.arrayBuffer())).toEqual(photo);
});

test('of two images that race for one id, one is kept whole', async () => {
  const { id: conversationId } = await alicesConversation();
  const place = { workspaceId: workspace.id, conversationId, messageId: randomUUID() };
  const rivals = await Promise.all([600, 700].map((w) => noisePicture(w, 600).png().toBuffer()));

  const [first, second] = await Promise.all(
    rivals.map((bytes) => storeImage({ ...place, agentId: alice.id }, bytes)),
  );
  const kept = await readImage(place);
  expect(second).toEqual(first);
  expect(rivals.findIndex((bytes) => kept?.bytes.equals(bytes))).toBe(first?.width === 600 ? 0 : 1);
});
