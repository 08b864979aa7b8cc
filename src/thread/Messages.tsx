import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import type { Message } from '../../domain/message';
import { useUnsent } from '../outbox';
import { useSession } from '../sync';
import { ListCell } from '../ui/ListCell';
import { useText } from './i18n';
import { JumpToNewest } from './JumpToNewest';
import { MessageActions } from './MessageActions';
import { ConversationContext, MessageRow } from './MessageRow';
import { PageEdge } from './PageEdge';
import type { Direction } from './pages';
import { buildRows, type Row } from './rows';
import { lastSeenOf } from './timeline';
import { useFollowing } from './useFollowing';
import type { Sought } from './useSoughtMessage';
import { useTimeline } from './useTimeline';

export interface MessagesHandle {
  showNewest: () => void;
}

interface Props {
  conversation: Conversation;
  recent: Message[];
  landed: Message[];
  sought?: Sought;
  onSeen: (lastCustomerMessageId?: string) => void;
  onLeaveSought: () => void;
  ref: Ref<MessagesHandle>;
}

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => (row.type === 'bubble' ? row.message.kind : row.type);

// A browser counts the list's own scrolling as a drag, and would take the focus from the field.
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

export function Messages({
  conversation,
  recent,
  landed,
  sought,
  onSeen,
  onLeaveSought,
  ref,
}: Props): ReactElement {
  const t = useText();
  const list = useRef<FlashListRef<Row>>(null);
  const agentId = useSession((session) => session.agentId);
  const unsent = useUnsent(conversation.id);
  const { timeline, paging, loadMore } = useTimeline(conversation.id, recent, sought?.around);
  const { rating } = conversation;
  const rows = useMemo(
    () => buildRows(timeline, { landed, unsent, rating, agentId }),
    [timeline, landed, unsent, rating, agentId],
  );

  const soughtIndex = rows.findIndex(({ key }) => key === sought?.messageId);
  const { away, onScroll, keepUp, toEnd } = useFollowing(list, {
    fromStart: soughtIndex < 0,
    endIsLoaded: !timeline.hasNewer,
  });
  const showNewest = timeline.hasNewer ? onLeaveSought : toEnd;
  useImperativeHandle(ref, () => ({ showNewest }));

  const lastSeenId = lastSeenOf(timeline, conversation);
  useEffect(() => onSeen(lastSeenId), [onSeen, lastSeenId]);

  function centreSought(): void {
    if (soughtIndex >= 0)
      void list.current?.scrollToIndex({ index: soughtIndex, viewOffset: -120 });
  }

  const targetMessageId = sought?.messageId;
  const renderRow = useCallback(
    ({ item }: { item: Row }) => <MessageRow row={item} sought={item.key === targetMessageId} />,
    [targetMessageId],
  );

  const reach = (direction: Direction) => () => paging[direction] ?? loadMore(direction);
  const edge = (direction: Direction, hasMore: boolean): ReactElement => (
    <PageEdge
      tall={hasMore || direction === 'older'}
      state={paging[direction]}
      onRetry={() => loadMore(direction)}
    />
  );

  return (
    <MessageActions>
      <ConversationContext value={conversation}>
        <View style={styles.fill} onLayout={keepUp}>
          <FlashList
            CellRendererComponent={ListCell}
            ref={list}
            role="group"
            aria-label={t('messages')}
            tabIndex={0}
            data={rows}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={renderRow}
            initialScrollIndex={soughtIndex < 0 ? undefined : soughtIndex}
            maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
            ListHeaderComponent={edge('older', timeline.hasOlder)}
            ListFooterComponent={edge('newer', timeline.hasNewer)}
            onStartReached={reach('older')}
            onStartReachedThreshold={0.5}
            onEndReached={reach('newer')}
            onLoad={centreSought}
            onScroll={onScroll}
            scrollEventThrottle={16}
            onContentSizeChange={keepUp}
            keyboardDismissMode={KEYBOARD_DISMISS}
            keyboardShouldPersistTaps="handled"
          />
          {(away || timeline.hasNewer) && <JumpToNewest recent={recent} onPress={showNewest} />}
        </View>
      </ConversationContext>
    </MessageActions>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
