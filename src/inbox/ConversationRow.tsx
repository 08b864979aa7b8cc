import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type PressableProps } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/limits';
import { listTime, useCommonText } from '../i18n';
import { openConversation } from '../navigation';
import { useDetails } from '../navigation/details';
import { useServerNow } from '../sync';
import { Avatar, Badge, space, Text, themedStyles, Touchable, useTheme } from '../ui';
import { useText } from './i18n';
import { Preview } from './Preview';
import { StatusChip } from './StatusChip';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  conversation: Conversation;
  /** Takes the place of the status chip. */
  chip?: ReactNode;
  /** A button beside the row. */
  action?: ReactNode;
  /** A third line. */
  children?: ReactNode;
  pending?: boolean;
}

export function ConversationRow({
  conversation,
  chip = <StatusChip conversation={conversation} />,
  action,
  children,
  pending,
  ...pressable
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useText();
  const common = useCommonText();
  const now = useServerNow(MINUTE_MS);
  const { id, customerId, customerName, customerAvatarUrl, channel, unreadForAgent } = conversation;
  const open = useDetails(({ details }) => details.at(-1)?.id === id);
  const unread = unreadForAgent > 0;

  return (
    <View testID="conversation-row" style={[styles.row, open && styles.open]}>
      <Touchable
        aria-busy={pending}
        aria-current={open ? 'true' : undefined}
        onPress={() => openConversation(id)}
        style={[styles.target, Boolean(action) && styles.besideAction]}
        {...pressable}
      >
        <Avatar seed={customerId} uri={customerAvatarUrl} size={46} channel={channel} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <View style={[styles.line, styles.nameAndChip]}>
              <Text variant="row" bold={unread} numberOfLines={1} style={styles.name}>
                {customerName}
              </Text>
              <View style={styles.chip}>{chip}</View>
            </View>
            {conversation.state !== 'waiting' && (
              <Text variant="caption" color={unread ? 'accent' : 'quiet'} style={styles.time}>
                {listTime(conversation.closedAt ?? conversation.lastMessageAt, now)}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Preview conversation={conversation} />
            {unread && (
              <View role="img" aria-label={t('unread', { count: unreadForAgent })}>
                <Badge count={unreadForAgent} />
              </View>
            )}
          </View>
          {children}
        </View>
        {pending && <ActivityIndicator aria-hidden color={colors.quiet} />}
        <View role="img" aria-label={common(`channel.${channel}`)} style={styles.spokenOnly} />
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.page },
  open: { backgroundColor: colors.panel },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  besideAction: { paddingRight: space.md },
  lines: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  nameAndChip: { flex: 1 },
  name: { flexShrink: 1 },
  chip: { maxWidth: '65%' },
  time: { flexShrink: 0 },
  spokenOnly: { position: 'absolute' },
  action: { maxWidth: '40%', paddingRight: space.lg },
}));
