import type { ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { shortDuration } from '../i18n';
import { useHasFailed } from '../outbox';
import { useAgentName, useServerNow, useSession } from '../sync';
import { Chip } from '../ui';
import { useText } from './i18n';
import { rowStatus, waitTone } from './rowStatus';

const TONES = {
  notSent: 'bad',
  transferred: 'accent',
  active: 'good',
  owed: 'warn',
  closed: 'neutral',
} as const;

function WaitChip({ since }: { since: Date }): ReactElement {
  const t = useText();
  const waitedMs = useServerNow(1000).getTime() - since.getTime();
  const label = t('chip.waiting', { duration: shortDuration(waitedMs) });
  return <Chip label={label} tone={waitTone(waitedMs)} />;
}

export function StatusChip({ conversation }: { conversation: Conversation }): ReactElement {
  const t = useText();
  const { agentId, waitingSince, createdAt } = conversation;
  const mine = useSession((session) => session.agentId === agentId);
  const colleague = useAgentName(mine ? null : agentId);
  const status = rowStatus(conversation, useHasFailed(conversation.id));

  if (status === 'waiting') return <WaitChip since={waitingSince ?? createdAt} />;
  // A supervisor's first question about a colleague's row is whose it is.
  const label = colleague && status !== 'notSent' && status !== 'owed' ? colleague : undefined;
  return <Chip label={label ?? t(`chip.${status}`)} tone={label ? 'neutral' : TONES[status]} />;
}
