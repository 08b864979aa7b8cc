import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { agentMessage, Message, ReplyText, type AgentContent } from '../../domain/message';
import { paths } from '../../domain/paths';
import { db as server } from '../../functions/src/shared/firebase';
import {
  CLOSED,
  get,
  isAllowed,
  owner,
  remove,
  SHOP,
  TEAM,
  THREAD,
  threadWith,
  update,
  WAITING,
  whoMay,
  type Db,
} from './world';

const ID = randomUUID();
const path = paths.message(SHOP, THREAD, ID);

const REPLY: AgentContent = { kind: 'text', text: 'Hello' };
const NOTE: AgentContent = { kind: 'note', text: 'A regular' };
const PHOTO: AgentContent = { kind: 'image', imageSize: { width: 4, height: 3 } };

function messageOf(agentId: string, content: AgentContent, clientId: string = ID) {
  const message = agentMessage({ clientId, conversationId: THREAD, agentId }, content);
  return { ...message, sentAt: serverTimestamp() };
}

/** Each caller writes in their own name. A field set to undefined is left out. */
function send(content: AgentContent, fields: object = {}, id: string = ID) {
  return async (db: Db, agentId: string) => {
    const place = paths.message(SHOP, THREAD, id);
    await server.doc(place).delete();
    const entries = Object.entries({ ...messageOf(agentId, content, id), ...fields });
    await db.doc(place).set(Object.fromEntries(entries.filter(([, value]) => value !== undefined)));
  };
}

describe('a reply', () => {
  const written = Object.keys(messageOf('owner', REPLY));

  it('comes from the assignee, while the conversation is active', async () => {
    expect(await whoMay(send(REPLY))).toEqual(['owner']);
    expect(await whoMay(send(REPLY, { agentId: 'owner' }))).toEqual(['owner']);
    expect(await whoMay(send(REPLY), WAITING)).toEqual([]);
    expect(await whoMay(send(REPLY), CLOSED)).toEqual([]);
  });

  it.each(written)('needs its %s, of the right type', async (field) => {
    expect(await isAllowed(owner, send(REPLY, { [field]: undefined }))).toBe(false);
    expect(await isAllowed(owner, send(REPLY, { [field]: 7 }))).toBe(false);
  });

  it.each([...Object.keys(Message.entries).filter((field) => !written.includes(field)), 'pinned'])(
    'leaves %s to the server',
    async (field) => {
      expect(await isAllowed(owner, send(REPLY, { [field]: null }))).toBe(false);
    },
  );

  it.each([
    ['id', randomUUID()],
    ['clientId', randomUUID()],
    ['conversationId', 'another'],
    ['sender', 'customer'],
    ['sender', 'system'],
    ['agentId', 'colleague'],
    ['kind', 'video'],
    ['imageUrl', 'https://example.com/a.png'],
    ['imageSize', { width: 1, height: 1 }],
    ['sentAt', new Date()],
    ['deliveryState', 'delivered'],
    ['queued', false],
  ])('is refused with a false %s', async (field, value) => {
    expect(await isAllowed(owner, send(REPLY, { [field]: value }))).toBe(false);
  });

  it.each(['first', `${ID}0`])(
    'is refused under an id that readers would reject (%#)',
    async (id) => {
      expect(v.is(Message.entries.id, id)).toBe(false);
      expect(await isAllowed(owner, send(REPLY, {}, id))).toBe(false);
    },
  );
});

describe.each(['text', 'note'] as const)('the length of a %s', (kind) => {
  const most = LIMITS.replyText;

  it.each([
    ['nothing', '', false],
    ['spaces', ' \n\t ', false],
    ['one emoji', '😀', true],
    ['letters to the limit', 'a'.repeat(most), true],
    ['one letter more', 'a'.repeat(most + 1), false],
    ['Chinese to the limit', '好'.repeat(most), true],
    ['one Chinese character more', '好'.repeat(most + 1), false],
    ['an emoji as the last character', `${'a'.repeat(most - 1)}😀`, true],
    ['an emoji after the last character', `${'a'.repeat(most)}😀`, false],
    ['emoji to the limit', '😀'.repeat(most), true],
    ['one emoji more', '😀'.repeat(most + 1), false],
    ['lines of emoji to the limit', `${'😀\n'.repeat(most / 2 - 1)}😀😀`, true],
  ])('is judged alike by the rules and the app: %s', async (_, text, valid) => {
    expect(v.is(ReplyText, text)).toBe(valid);
    expect(await isAllowed(owner, send({ kind, text }))).toBe(valid);
  });
});

describe('a photo', () => {
  const uploadedBy = (agentId: string | null) => ({
    [paths.image(SHOP, THREAD, ID)]: { width: 4, height: 3, agentId },
  });

  it('comes from the assignee, after they have uploaded its bytes', async () => {
    expect(await whoMay(send(PHOTO), uploadedBy('owner'))).toEqual(['owner']);
    expect(await whoMay(send(PHOTO), uploadedBy('colleague'))).toEqual([]);
    expect(await whoMay(send(PHOTO), uploadedBy(null))).toEqual([]);
    expect(await whoMay(send(PHOTO, {}, randomUUID()))).toEqual([]);
  });

  it.each([
    ['text', 'A caption'],
    ['imageUrl', 'https://example.com/a.png'],
    ['imageUrl', `images/another/${ID}`],
    ['imageSize', { width: 400, height: 3 }],
    ['imageSize', { width: 4, height: 3, depth: 1 }],
    ['kind', 'video'],
  ])('is refused with a false %s', async (field, value) => {
    expect(await isAllowed(owner, send(PHOTO, { [field]: value }), uploadedBy('owner'))).toBe(
      false,
    );
  });
});

describe('a private note', () => {
  it('comes from the assignee or a supervisor, while the conversation is open', async () => {
    expect(await whoMay(send(NOTE))).toEqual(['owner', 'supervisor']);
    expect(await whoMay(send(NOTE), WAITING)).toEqual(['supervisor']);
    expect(await whoMay(send(NOTE), CLOSED)).toEqual([]);
  });

  it('is never queued for the customer', async () => {
    expect(await whoMay(send(NOTE, { queued: true }))).toEqual([]);
  });
});

describe('a stored message', () => {
  const own = { [path]: { sender: 'agent', agentId: 'owner' } };
  const transferred = threadWith({ agentId: 'colleague' });

  it('is never changed or removed', async () => {
    expect(await whoMay((db, me) => db.doc(path).set(messageOf(me, REPLY)), own)).toEqual([]);
    expect(await whoMay(update(path, { text: 'Edited' }), own)).toEqual([]);
    expect(await whoMay(update(path, { deliveryState: 'delivered' }), own)).toEqual([]);
    expect(await whoMay(remove(path), own)).toEqual([]);
  });

  it('can be looked for by its author after the conversation has moved on', async () => {
    expect(await whoMay(get(path), { ...own, ...transferred })).toEqual(TEAM);
    expect(await whoMay(get(paths.message(SHOP, THREAD, 'never')), transferred)).toEqual(TEAM);
  });

  it.each([
    ['a colleague’s reply', { sender: 'agent', agentId: 'colleague' }],
    ['a system note that names them', { sender: 'system', agentId: 'owner' }],
  ])('is hidden from the former assignee if it is %s', async (_, message) => {
    expect(await isAllowed(owner, get(path), { [path]: message, ...transferred })).toBe(false);
  });
});
