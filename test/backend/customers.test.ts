import { afterEach, describe, expect, it, vi } from 'vitest';
import { Customer } from '../../domain/customer';
import { paths } from '../../domain/paths';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { transferConversation } from '../../functions/src/conversations/callables';
import {
  blockCustomer,
  eraseCustomer,
  exportCustomer,
  updateCustomer,
} from '../../functions/src/customers';
import { resumeErasures } from '../../functions/src/customers/erase';
import { storeImage } from '../../functions/src/images/store';
import { rateConversation } from '../../functions/src/ratings/rateConversation';
import { indexMessage } from '../../functions/src/search/searchIndex';
import { db } from '../../functions/src/shared/firebase';
import { findRecord } from '../../functions/src/shared/records';
import { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../support/customer';
import { documentsMentioning, documentsUnder } from '../support/documents';
import { callAs } from '../support/functions';
import { noisePicture } from '../support/pictures';
import { backdate, eventsOf, inMinutes, rereadAgent } from '../support/stored';
import { newTeam, updateAgent } from '../support/workspace';

const refusal = (reason: string) => ({ details: { reason } });
const HER_WORDS = /mia|quokka/i;

/** Mia has an old, rated conversation, and an open one that Alice has passed to Bob. */
async function customerWithHistory() {
  const team = await newTeam({ autoAssign: false });
  const { workspace, alice, bob } = team;
  const old = await customerWrites(workspace, 'Mia', 'quokka one');
  const { customerId } = old;
  await closeByServer(workspace.id, old.id, null);
  await rateConversation(workspace.id, customerId, { score: 4, comment: 'quokka rating' });
  await backdate(old, { closedAt: inMinutes(-73 * 60) });

  const open = await agentAccepts(alice, await customerWrites(workspace, 'Mia', 'quokka two'));
  const bytes = await noisePicture(8, 8).png().toBuffer();
  await customerWrites(workspace, 'Mia', '', { content: { kind: 'image', bytes } });
  await agentWrites(alice, open, 'quokka private note', 'note');
  await updateAgent(bob, { status: 'online' });
  const transfer = { conversationId: open.id, version: open.version, toAgentId: bob.id };
  await callAs(alice, transferConversation, { ...transfer, note: 'quokka transfer' });
  await callAs(bob, updateCustomer, { customerId, note: 'quokka customer note' });

  const messages = [...(await messagesOf(old)), ...(await messagesOf(open))];
  await Promise.all(messages.map((message) => indexMessage(workspace.id, message)));
  return {
    ...team,
    old,
    open,
    bytes,
    customerId,
    customer: async () =>
      (await findRecord(Customer, paths.customer(workspace.id, customerId)))?.data,
    mentions: () => documentsMentioning(HER_WORDS, paths.workspace(workspace.id)),
    underThread: () => documentsUnder(paths.conversation(workspace.id, open.id)),
    audit: async () =>
      (await eventsOf(workspace))
        .filter((event) => event.customerId === customerId)
        .map(({ type, actorId }) => [type, actorId])
        .sort(),
  };
}

afterEach(() => vi.restoreAllMocks());

describe('caring for a customer', () => {
  it("refuses an agent and another workspace's supervisor", async () => {
    const [{ alice, bob, customerId, customer, audit }, other] = await Promise.all([
      customerWithHistory(),
      newTeam(),
    ]);
    const before = await customer();
    const input = { customerId, blocked: true, displayName: 'Changed' };

    await expect(callAs(alice, updateCustomer, input)).rejects.toMatchObject(refusal('notYours'));
    for (const handler of [blockCustomer, exportCustomer, eraseCustomer]) {
      await expect(callAs<unknown>(bob, handler, input)).rejects.toMatchObject(
        refusal('supervisorsOnly'),
      );
    }
    for (const handler of [updateCustomer, blockCustomer, exportCustomer, eraseCustomer]) {
      await expect(callAs<unknown>(other.supervisor, handler, input)).rejects.toMatchObject(
        refusal('notFound'),
      );
    }
    expect(await customer()).toEqual(before);
    expect(await audit()).toEqual([]);
  });

  it("renames them on every conversation, and the channel's name does not come back", async () => {
    const { workspace, bob, old, open, customerId, customer } = await customerWithHistory();

    await callAs(bob, updateCustomer, { customerId, displayName: ' 王小米 ' });
    expect((await reread(old)).customerName).toBe('王小米');
    expect(await reread(open)).toMatchObject({ customerName: '王小米', version: open.version + 1 });

    expect((await customerWrites(workspace, 'Mia', 'Again')).customerName).toBe('王小米');
    expect(await customer()).toMatchObject({ displayName: '王小米', note: 'quokka customer note' });
  });

  it('closes on a blocked customer and drops their messages until they are unblocked', async () => {
    const { workspace, supervisor, bob, open, customerId, audit } = await customerWithHistory();

    await callAs(supervisor, blockCustomer, { customerId, blocked: true });
    await callAs(supervisor, blockCustomer, { customerId, blocked: true });
    expect((await reread(open)).state).toBe('closed');
    expect((await rereadAgent(bob)).activeCount).toBe(0);
    await expect(customerWrites(workspace, 'Mia', 'Let me in')).rejects.toThrow('blocked');

    await callAs(supervisor, blockCustomer, { customerId, blocked: false });
    expect((await customerWrites(workspace, 'Mia', 'Sorry')).state).not.toBe('closed');
    expect(await audit()).toEqual([
      ['customerBlocked', supervisor.id],
      ['customerUnblocked', supervisor.id],
    ]);
  });

  it("exports all that is held about them, and nobody else's", async () => {
    const { workspace, supervisor, customerId, audit } = await customerWithHistory();
    await customerWrites(workspace, 'Noa', 'wombat');

    const exported = await callAs(supervisor, exportCustomer, { customerId });

    expect(exported.customer).toMatchObject({
      name: 'Mia',
      channel: 'web',
      note: 'quokka customer note',
    });
    expect(exported.conversations).toMatchObject([
      {
        rating: { score: 4, comment: 'quokka rating' },
        messages: [{ text: 'quokka one' }, { change: 'closed' }],
      },
      {
        messages: [
          { sender: 'customer', text: 'quokka two' },
          { change: 'accepted' },
          { kind: 'image', imageUrl: expect.stringMatching(/^images\//) },
          { agent: 'Alice', kind: 'note', text: 'quokka private note' },
          { agent: 'Bob', change: 'transferred', text: 'quokka transfer' },
        ],
      },
    ]);
    expect(await audit()).toEqual([['customerExported', supervisor.id]]);
  });
});

describe('erasing a customer', () => {
  it('leaves none of their words, name or images, and frees the slot', async () => {
    const { workspace, supervisor, bob, customerId, mentions, underThread, audit } =
      await customerWithHistory();
    const neighbour = await customerWrites(workspace, 'Noa', 'wombat');
    expect((await mentions()).join()).toMatch(/messages.*transfers.*customers.*searchIndex/);

    await callAs(supervisor, eraseCustomer, { customerId });

    expect(await mentions()).toEqual([]);
    expect(await underThread()).toEqual([]);
    expect((await rereadAgent(bob)).activeCount).toBe(0);
    expect(await messagesOf(neighbour)).toMatchObject([{ text: 'wombat' }]);
    expect(await audit()).toEqual([['customerErased', supervisor.id]]);
  });

  it.each([1, 2, 4])(
    'is finished by the sweep after it breaks off at deletion %i',
    async (failing) => {
      const { workspace, supervisor, customerId, mentions, customer } = await customerWithHistory();
      const recursiveDelete = db.recursiveDelete.bind(db);
      let deletions = 0;
      vi.spyOn(db, 'recursiveDelete').mockImplementation((ref) =>
        ++deletions === failing ? Promise.reject(new Error('ended')) : recursiveDelete(ref),
      );

      await expect(callAs(supervisor, eraseCustomer, { customerId })).rejects.toThrow('ended');
      await expect(customerWrites(workspace, 'Mia', 'quokka late')).rejects.toThrow('blocked');
      await expect(
        callAs(supervisor, blockCustomer, { customerId, blocked: false }),
      ).rejects.toMatchObject(refusal('notFound'));

      await resumeErasures(workspace, inMinutes(2));
      expect(await mentions()).toEqual([]);
      expect(await customer()).toBeUndefined();
    },
  );

  it('later removes an image that was still being copied, and spares a fresh start', async () => {
    const { workspace, supervisor, open, bytes, customerId, customer, underThread } =
      await customerWithHistory();
    await callAs(supervisor, eraseCustomer, { customerId });
    const place = { workspaceId: workspace.id, conversationId: open.id, messageId: open.id };
    await storeImage({ ...place, agentId: null }, bytes);
    const fresh = await customerWrites(workspace, 'Mia', 'Hello again');

    await resumeErasures(workspace, inMinutes(11));

    expect(await underThread()).toEqual([]);
    expect(await messagesOf(fresh)).toMatchObject([{ text: 'Hello again' }]);
    expect(await customer()).toMatchObject({ note: null, blocked: false });
    const erasures = await db.collection(paths.erasures(workspace.id)).get();
    expect(erasures.docs.map((erasure) => erasure.get('dueAt'))).toEqual([null]);
  });
});
