import { FlashList } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../i18n';
import { reconnect, useConnection } from '../sync';
import { Button, EmptyState, ErrorState, Loading, space, Text, useBottomInset } from '../ui';
import { ListCell } from '../ui/ListCell';
import { HitRow } from './HitRow';
import { useText } from './i18n';
import { useMessageSearch, type MessageSearch } from './useMessageSearch';

type Props = MessageSearch & { online: boolean };

function NoHits({ status, error, next, searchOn, online }: Props): ReactElement {
  const t = useText();
  if (status === 'failed') return <ErrorState error={error} onRetry={searchOn} />;
  if (status === 'searching') {
    return online ? <Loading /> : <ErrorState message={t('offline')} onRetry={reconnect} />;
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t(next ? 'nothingYet' : 'nothing')}
      message={t('nothingHint')}
      action={next ? { label: t('older'), onPress: searchOn } : undefined}
    />
  );
}

function Older({ status, error, searchOn, online }: Props): ReactElement {
  const t = useText();
  return (
    <View style={styles.older}>
      {(status === 'failed' || !online) && (
        <Text role="alert" variant="caption" color="bad" center>
          {online ? errorText(error) : t('offline')}
        </Text>
      )}
      <Button
        kind="secondary"
        label={t('older')}
        disabled={!online}
        pending={online && status === 'searching'}
        onPress={searchOn}
      />
    </View>
  );
}

export function SearchResults({ query }: { query: string }): ReactElement {
  const paddingBottom = useBottomInset();
  const online = useConnection((connection) => connection.online);
  const search = useMessageSearch(query);
  if (search.hits.length === 0) return <NoHits {...search} online={online} />;

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={search.hits}
      keyExtractor={(hit) => hit.messageId}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => <HitRow hit={item} />}
      ListFooterComponent={search.next ? <Older {...search} online={online} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  older: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
