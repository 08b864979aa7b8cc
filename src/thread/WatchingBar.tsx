import type { ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { shortDuration } from '../i18n';
import { accept, takeOver, usePendingAction } from '../inbox/actions';
import { useAgentName, useConnection, useServerNow } from '../sync';
import { Button } from '../ui';
import { ActionBar, fillsBar } from './ActionBar';
import { useText } from './i18n';

interface Props {
  conversation: Conversation;
  /** Given to a supervisor, who may leave a note without taking the conversation. */
  onNote?: () => void;
}

/** For an open conversation that is not the reader's: one that waits, or a colleague's. */
export function WatchingBar({ conversation, onNote }: Props): ReactElement {
  const { id, agentId, waitingSince, createdAt, state } = conversation;
  const t = useText();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(id);
  const name = useAgentName(agentId) ?? t('someone');
  const waitedMs = useServerNow(1000).getTime() - (waitingSince ?? createdAt).getTime();
  const waits = state === 'waiting';

  return (
    <ActionBar
      message={waits ? t('waitingFor', { time: shortDuration(waitedMs) }) : t('heldBy', { name })}
    >
      {onNote && (
        <Button kind="secondary" label={t('privateNote')} onPress={onNote} style={fillsBar} />
      )}
      <Button
        label={t(waits ? 'accept' : 'takeOver')}
        disabled={!online}
        pending={pending === 'accept' || pending === 'takeOver'}
        onPress={() => (waits ? accept : takeOver)(conversation)}
        style={fillsBar}
      />
    </ActionBar>
  );
}
