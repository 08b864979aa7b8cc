import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { ConversationActions } from '../transfer/ConversationActions';
import { Avatar, ChannelIcon, Header, space, Text, useWide } from '../ui';
import { useText } from './i18n';
import { useCustomerTyping } from './useCustomerTyping';

/** On a narrower phone the name needs the room more than the face does. */
const AVATAR_FROM = 360;

interface Props {
  conversation: Conversation;
  lastSeenMessageId?: string;
}

function Subtitle({ conversation }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const typing = useCustomerTyping(conversation);

  return (
    <View style={styles.subtitle}>
      <View aria-hidden>
        <ChannelIcon channel={conversation.channel} size={14} />
      </View>
      <Text variant="caption" color={typing ? 'accent' : 'quiet'} numberOfLines={1}>
        {typing ? t('typing') : common(`channel.${conversation.channel}`)}
      </Text>
    </View>
  );
}

export function ThreadHeader({ conversation, lastSeenMessageId }: Props): ReactElement {
  const { customerId, customerName, customerAvatarUrl } = conversation;
  const roomy = useWide(AVATAR_FROM);

  return (
    <Header
      title={customerName}
      subtitle={<Subtitle conversation={conversation} />}
      leading={roomy && <Avatar seed={customerId} uri={customerAvatarUrl} size={36} />}
      actions={
        <ConversationActions conversation={conversation} lastSeenMessageId={lastSeenMessageId} />
      }
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
