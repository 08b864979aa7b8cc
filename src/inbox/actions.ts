import { create } from 'zustand';
import * as callables from '../../domain/callables';
import type { Conversation } from '../../domain/conversation';
import { Refusal, type RefusalReason } from '../../domain/refusals';
import { errorText } from '../i18n';
import { repliesSettled } from '../outbox';
import { call, currentSession, reconnect, useConnection } from '../sync';
import { confirm, haptics, toast } from '../ui';
import { text } from './i18n';

type ActionName = 'accept' | 'close' | 'reopen' | 'transfer' | 'takeOver' | 'dismissOwed';

const STALE: RefusalReason[] = ['alreadyTaken', 'conversationChanged', 'customerWroteAgain'];

const usePending = create<Record<string, ActionName>>(() => ({}));

export function usePendingAction(conversationId: string): ActionName | undefined {
  return usePending((pending) => pending[conversationId]);
}

/** A conversation is not let go while a reply to it is on its way, nor quietly if one failed. */
async function readyToLetGo(conversationId: string): Promise<boolean> {
  if (await repliesSettled(conversationId)) return true;
  return confirm({
    title: text('action.unsent'),
    message: text('action.unsentHint'),
    confirmLabel: text('action.goOn'),
    destructive: true,
  });
}

/** One action at a time on a conversation. Says why it failed, and gives whether it worked. */
async function run(
  name: ActionName,
  { id, version }: Conversation,
  request: (asShown: { conversationId: string; version: number }) => Promise<unknown>,
): Promise<boolean> {
  if (usePending.getState()[id]) return false;
  if (!useConnection.getState().online) {
    toast(text('action.needsConnection'), { tone: 'warn' });
    return false;
  }

  usePending.setState({ [id]: name });
  try {
    if ((name === 'close' || name === 'transfer') && !(await readyToLetGo(id))) return false;
    await request({ conversationId: id, version });
    haptics.success();
    return true;
  } catch (error) {
    haptics.warning();
    toast(errorText(error), { tone: 'bad' });
    if (error instanceof Refusal && STALE.includes(error.reason)) reconnect();
    return false;
  } finally {
    usePending.setState(({ [id]: _finished, ...others }) => others, true);
  }
}

export function accept(conversation: Conversation): Promise<boolean> {
  return run('accept', conversation, (asShown) => call(callables.acceptConversation, asShown));
}

export function reopen(conversation: Conversation): Promise<boolean> {
  return run('reopen', conversation, (asShown) => call(callables.reopenConversation, asShown));
}

export function dismissOwed(conversation: Conversation): Promise<boolean> {
  return run('dismissOwed', conversation, (asShown) => call(callables.dismissOwedReply, asShown));
}

export function takeOver(conversation: Conversation): Promise<boolean> {
  return run('takeOver', conversation, (asShown) =>
    call(callables.transferConversation, { ...asShown, toAgentId: currentSession().agentId }),
  );
}

export function transfer(
  conversation: Conversation,
  to: { toAgentId: string; note: string | null },
): Promise<boolean> {
  return run('transfer', conversation, (asShown) =>
    call(callables.transferConversation, { ...asShown, ...to }),
  );
}

export function close(
  conversation: Conversation,
  lastSeenMessageId = conversation.lastCustomerMessageId,
): Promise<boolean> {
  return run('close', conversation, (asShown) =>
    call(callables.closeConversation, { ...asShown, lastSeenMessageId }),
  );
}
