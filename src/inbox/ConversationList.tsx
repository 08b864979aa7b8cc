import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { refresh } from '../sync';
import { useBottomInset, useTheme } from '../ui';
import { ListCell } from '../ui/ListCell';
import { useListShortcuts } from './shortcuts';

// The list would otherwise hold its first row in place, and hide a new one above it.
const NEWEST_SHOWS = { disabled: true };

const idOf = ({ id }: Conversation): string => id;
const stateOf = ({ state }: Conversation): string => state;

interface Props extends FlashListProps<Conversation> {
  data: Conversation[];
}

/** Rows with pull to refresh, which the keyboard can walk through. */
export function ConversationList(props: Props): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const list = useRef<FlashListRef<Conversation>>(null);
  const [refreshing, setRefreshing] = useState(false);
  useListShortcuts(props.data, (item) => list.current?.scrollToItem({ item, viewPosition: 0.5 }));

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      keyExtractor={idOf}
      getItemType={stateOf}
      maintainVisibleContentPosition={NEWEST_SHOWS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      refreshing={refreshing}
      onRefresh={onRefresh}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={onRefresh}
          tintColor={colors.quiet}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      {...props}
    />
  );
}
