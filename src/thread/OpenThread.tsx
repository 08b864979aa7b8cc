import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import type { Message } from '../../domain/message';
import { openConversation } from '../navigation';
import { reconnect, Unreachable, useConnection } from '../sync';
import { OfflineStrip } from '../sync/OfflineStrip';
import { ConversationTags } from '../tags';
import { ErrorState, Loading, Screen } from '../ui';
import { Messages, type MessagesHandle } from './Messages';
import { holdThread, useRecent } from './recent';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { useAnnouncements } from './useAnnouncements';
import { useMarkRead } from './useMarkRead';
import { useSoughtMessage } from './useSoughtMessage';

const NO_MESSAGES: Message[] = [];

interface VisibilityEffectsProps {
  conversation: Conversation;
  isLatestShown: boolean;
}

/** A separate component, so that showing or hiding a thread does not re-render all of it. */
function VisibilityEffects({ conversation, isLatestShown }: VisibilityEffectsProps): null {
  useMarkRead(conversation, isLatestShown);
  useAnnouncements(conversation, useRecent(conversation.id));
  return null;
}

interface Props {
  conversation: Conversation;
  /** The message to scroll to, from a link or a search hit. */
  targetMessageId?: string;
}

export function OpenThread({ conversation, targetMessageId }: Props): ReactElement {
  const { id, lastCustomerMessageId } = conversation;
  const online = useConnection((connection) => connection.online);
  const list = useRef<MessagesHandle>(null);

  useEffect(() => holdThread(id), [id]);
  const recent = useRecent(id);
  const sought = useSoughtMessage(id, targetMessageId);
  const [lastSeenId, setLastSeenId] = useState<string>();

  return (
    <Screen header={<ThreadHeader conversation={conversation} lastSeenMessageId={lastSeenId} />}>
      <VisibilityEffects
        conversation={conversation}
        isLatestShown={lastSeenId === lastCustomerMessageId}
      />
      <OfflineStrip />
      <ConversationTags conversation={conversation} />
      <View style={styles.fill}>
        {recent.thread && sought !== 'loading' ? (
          <Messages
            key={sought?.messageId}
            ref={list}
            conversation={conversation}
            recent={recent.thread.messages}
            landed={recent.thread.landed}
            sought={sought}
            onSeen={setLastSeenId}
            onLeaveSought={() => openConversation(id)}
          />
        ) : !recent.thread && (recent.error || !online) ? (
          <ErrorState error={recent.error ?? new Unreachable()} onRetry={() => reconnect()} />
        ) : (
          <Loading />
        )}
      </View>
      <ThreadFooter
        conversation={conversation}
        messages={recent.thread?.messages ?? NO_MESSAGES}
        onSend={() => list.current?.showNewest()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
