import { deleteField, serverTimestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { Conversation } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import {
  CLOSED,
  get,
  isAllowed,
  list,
  owner,
  remove,
  set,
  SHOP,
  TEAM,
  THREAD,
  update,
  WAITING,
  whoMay,
} from './world';

const conversation = paths.conversation(SHOP, THREAD);

describe.each([
  ['an active', {}, ['owner', 'supervisor']],
  ['a waiting', WAITING, TEAM],
  ['a closed', CLOSED, TEAM],
])('reading %s conversation', (_, state, readers) => {
  const message = paths.message(SHOP, THREAD, 'hello');
  const records = { ...state, [message]: { sender: 'customer', agentId: null } };

  it.each([
    ['its record', get(conversation)],
    ['a message', get(message)],
    ['its messages', list(paths.messages(SHOP, THREAD))],
    ['a transfer', get(paths.transfer(SHOP, THREAD, 'one'))],
    ['the typing signal', get(paths.typing(SHOP, THREAD, 'customer'))],
  ])(`gives %s to ${readers.join(', ')}`, async (_, attempt) => {
    expect(await whoMay(attempt, records)).toEqual(readers);
  });
});

describe('listing conversations', () => {
  it.each([
    ['agentId', 'owner', ['owner', 'supervisor']],
    ['state', 'waiting', TEAM],
    ['state', 'closed', TEAM],
    ['state', 'active', ['supervisor']],
    ['customerId', 'anyone', ['supervisor']],
  ])('where %s is %s', async (field, value, readers) => {
    const all = paths.conversations(SHOP);
    expect(await whoMay((db) => db.collection(all).where(field, '==', value).get())).toEqual(
      readers,
    );
  });
});

describe('writing a conversation', () => {
  const READ = { unreadForAgent: 0, unreadSince: null, lastReadMessageId: 'latest' };
  const markRead = (fields = {}) => update(conversation, { ...READ, ...fields });

  it('lets only the assignee mark it read, while it is active', async () => {
    expect(await whoMay(markRead())).toEqual(['owner']);
    expect(await whoMay(markRead(), WAITING)).toEqual([]);
    expect(await whoMay(markRead(), CLOSED)).toEqual([]);
  });

  it.each([
    ['names an earlier message', { lastReadMessageId: 'earlier' }],
    ['leaves a count', { unreadForAgent: 1 }],
    ['gives the count as text', { unreadForAgent: '0' }],
    ['removes the count', { unreadForAgent: deleteField() }],
    ['leaves an unread time', { unreadSince: new Date() }],
  ])('refuses a mark that %s', async (_, fields) => {
    expect(await isAllowed(owner, markRead(fields))).toBe(false);
  });

  it.each([...Object.keys(Conversation.entries).filter((field) => !(field in READ)), 'priority'])(
    'keeps %s for the server',
    async (field) => {
      expect(await isAllowed(owner, markRead({ [field]: 'changed' }))).toBe(false);
    },
  );

  it('leaves making, taking and removing one to the server', async () => {
    const mine = (agentId: string) => ({ state: 'active', agentId });
    const another = paths.conversation(SHOP, 'new');
    expect(await whoMay((db, me) => db.doc(another).set(mine(me)))).toEqual([]);
    expect(await whoMay((db, me) => db.doc(conversation).update(mine(me)), WAITING)).toEqual([]);
    expect(await whoMay(remove(conversation))).toEqual([]);
  });
});

describe('the typing signal', () => {
  const signal = (side: string, fields = {}) =>
    set(paths.typing(SHOP, THREAD, side), { at: serverTimestamp(), ...fields });

  it('is written by the assignee, for their own side', async () => {
    expect(await whoMay(signal('agent'))).toEqual(['owner']);
    expect(await whoMay(signal('customer'))).toEqual([]);
    expect(await whoMay(signal('agent'), CLOSED)).toEqual([]);
    expect(await whoMay(remove(paths.typing(SHOP, THREAD, 'agent')))).toEqual([]);
  });

  it('holds the server’s time and nothing else', async () => {
    expect(await isAllowed(owner, signal('agent', { at: new Date() }))).toBe(false);
    expect(await isAllowed(owner, signal('agent', { text: 'Hel' }))).toBe(false);
  });
});
