import type { AgentStatus } from '../../domain/agent';
import { handOverConversations } from '../../domain/callables';
import { errorText } from '../i18n';
import { call, currentSession, setStatus } from '../sync';
import { choose, toast } from '../ui';
import { text } from './i18n';

function report(error: unknown): false {
  toast(errorText(error), { tone: 'bad' });
  return false;
}

/** Sets the agent offline and routes their conversations again. Gives whether it worked. */
export async function handOver(): Promise<boolean> {
  return call(handOverConversations, {}).then(() => true, report);
}

export async function changeStatus(status: AgentStatus): Promise<void> {
  const { activeCount: count } = currentSession().agent;

  if (status === 'offline' && count > 0) {
    const choice = await choose({
      title: text('status.goingOffline'),
      message: text('status.open', { count }),
      options: [
        { value: 'handOver', label: text('status.handOver') },
        { value: 'keep', label: text('status.keep') },
      ],
    });
    if (choice === 'handOver') await handOver();
    if (choice !== 'keep') return;
  }
  await setStatus(status).catch(report);
}
