import { handOver } from '../inbox/changeStatus';
import { unsentCount } from '../outbox';
import { currentSession, signOut, useConnection } from '../sync';
import { choose, confirm } from '../ui';
import { text } from './i18n';

async function giveUpUnsent(): Promise<boolean> {
  const count = unsentCount();
  if (count === 0) return true;
  return confirm({
    title: text('signOut.title'),
    message: text('signOut.unsent', { count }),
    confirmLabel: text('signOut.anyway'),
    destructive: true,
  });
}

/** The agent may be going on from another device, so leaving their post is an offer. */
async function settlePost(): Promise<boolean> {
  const { activeCount: count, status } = currentSession().agent;
  if (!useConnection.getState().online || (count === 0 && status !== 'online')) return true;

  const choice = await choose({
    title: text('signOut.title'),
    message: count > 0 ? text('signOut.open', { count }) : text('signOut.online'),
    options: [
      { value: 'leave', label: text(count > 0 ? 'signOut.handOver' : 'signOut.goOffline') },
      { value: 'stay', label: text('signOut.deviceOnly') },
    ],
  });
  return choice === 'leave' ? handOver() : choice === 'stay';
}

export async function confirmSignOut(): Promise<void> {
  if ((await giveUpUnsent()) && (await settlePost())) await signOut();
}
