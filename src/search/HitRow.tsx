import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SearchHit } from '../../domain/messageSearch';
import { listTime, useCommonText } from '../i18n';
import { openConversation } from '../navigation';
import { useAgentName, useSession } from '../sync';
import { Avatar, Chip, space, Text, themedStyles, Touchable, useNow } from '../ui';
import { useText } from './i18n';

export function HitRow({ hit }: { hit: SearchHit }): ReactElement {
  const styles = useStyles();
  const t = useText();
  const common = useCommonText();
  const now = useNow();
  const authorId = hit.sender === 'agent' ? hit.agentId : null;
  const authorName = useAgentName(authorId);
  const name = useSession(({ agentId }) => agentId === authorId) ? common('you') : authorName;

  return (
    <Touchable
      onPress={() => openConversation(hit.conversationId, { message: hit.messageId })}
      style={styles.row}
    >
      <Avatar seed={hit.customerId} uri={hit.customerAvatarUrl} channel={hit.channel} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="row" numberOfLines={1} style={styles.name}>
            {hit.customerName}
          </Text>
          {hit.kind === 'note' && <Chip tone="warn" label={t('note')} />}
          <Text variant="caption" color="quiet" style={styles.time}>
            {listTime(new Date(hit.sentAt), now)}
          </Text>
        </View>
        <Text color="quiet" numberOfLines={2}>
          {name && t('said', { name })}
          {hit.snippet.map(({ text, marked }, index) =>
            marked ? (
              <Text key={index} bold style={styles.marked}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  time: { marginLeft: 'auto', flexShrink: 0 },
  marked: { backgroundColor: colors.accentSoft },
}));
