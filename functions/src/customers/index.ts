import { randomUUID } from 'node:crypto';
import { Conversation, mayManage } from '../../../domain/conversation';
import { Customer } from '../../../domain/customer';
import * as declared from '../../../domain/customerCare';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { closeByServer } from '../conversations/closeByServer';
import { agentCallable, supervisorCallable } from '../shared/callable';
import { untilUncontested } from '../shared/contention';
import { recordEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { findRecord, requireRecord } from '../shared/records';
import { collectExport } from './collectExport';
import { conversationsOf } from './conversationsOf';
import { beginErasure, isBeingErased, runErasure } from './erase';

const LONG_RUNNING = { timeoutSeconds: declared.CUSTOMER_DATA_SECONDS };

export const updateCustomer = agentCallable(
  declared.updateCustomer,
  ({ customerId, displayName, note }, { agent, workspace }) =>
    untilUncontested(async () => {
      const customer = await requireRecord(Customer, paths.customer(workspace.id, customerId));
      const latestPath = paths.conversation(workspace.id, customer.data.latestConversationId);
      const latest = (await findRecord(Conversation, latestPath))?.data;
      if (!mayManage(latest ?? { agentId: null }, agent)) throw new Refusal('notYours');
      if (displayName === undefined && note === undefined) return null;

      const changes: Partial<Customer> = {
        ...(displayName !== undefined && { displayName, nameSource: 'agent' }),
        ...(note !== undefined && { note: note || null }),
      };
      const batch = db.batch().update(customer.ref, changes, customer.unchanged);
      for (const { ref } of displayName ? await conversationsOf(customer.data) : []) {
        batch.update(ref, { customerName: displayName, customerNamed: true });
      }
      await batch.commit();
      return null;
    }),
);

export const blockCustomer = supervisorCallable(
  declared.blockCustomer,
  async ({ customerId, blocked }, { agent, workspace }) => {
    const { latestConversationId } = await untilUncontested(async () => {
      const customer = await requireRecord(Customer, paths.customer(workspace.id, customerId));
      if (await isBeingErased(customer.data)) throw new Refusal('notFound');
      if (customer.data.blocked === blocked) return customer.data;

      const batch = db.batch().update(customer.ref, { blocked }, customer.unchanged);
      recordEvent(batch, workspace.id, randomUUID(), {
        type: blocked ? 'customerBlocked' : 'customerUnblocked',
        at: new Date(),
        actorId: agent.id,
        customerId,
      });
      await batch.commit();
      return customer.data;
    });
    if (blocked) await closeByServer(workspace.id, latestConversationId, agent);
    return null;
  },
);

export const exportCustomer = supervisorCallable(
  declared.exportCustomer,
  async ({ customerId }, { agent, workspace }) => {
    const customer = await requireRecord(Customer, paths.customer(workspace.id, customerId));
    const exported = await collectExport(workspace, customer.data);

    const batch = db.batch();
    const facts = { at: new Date(), actorId: agent.id, customerId };
    recordEvent(batch, workspace.id, randomUUID(), { type: 'customerExported', ...facts });
    await batch.commit();
    return exported;
  },
  LONG_RUNNING,
);

export const eraseCustomer = supervisorCallable(
  declared.eraseCustomer,
  async ({ customerId }, caller) => {
    await runErasure(caller.workspace.id, await beginErasure(caller, customerId), new Date());
    return null;
  },
  LONG_RUNNING,
);
