import type { ListRenderItem } from '@shopify/flash-list';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import type { Conversation } from '../../domain/conversation';
import { ConversationList } from '../inbox/ConversationList';
import { ConversationRow } from '../inbox/ConversationRow';
import { useNameSearch } from '../inbox/useNameSearch';
import { useViewParams } from '../navigation';
import { SearchMessagesRow } from '../search';
import { useSession } from '../sync';
import { OfflineStrip } from '../sync/OfflineStrip';
import { Button, EmptyState, ErrorState, Header, Loading, Screen } from '../ui';
import { FilterBar } from './FilterBar';
import { HistoryFilters, historyQuery } from './filters';
import { useText } from './i18n';
import { Outcome } from './Outcome';
import { useClosedConversations } from './useClosedConversations';

const NO_FILTERS = Object.fromEntries(
  Object.keys(HistoryFilters.entries).map((name) => [name, undefined]),
);

const renderRow: ListRenderItem<Conversation> = ({ item }) => (
  <ConversationRow conversation={item}>
    <Outcome conversation={item} />
  </ConversationRow>
);

export function HistoryScreen(): ReactElement {
  const t = useText();
  const session = useSession();
  const [params, setParams] = useViewParams<HistoryFilters>();
  const filters = v.parse(HistoryFilters, params);
  const filtered = Object.values(filters).some(Boolean);

  const scope = session.isSupervisor ? 'all' : 'own';
  const spec = historyQuery(session, filters);
  const { rows, loadOlder, loadingOlder } = useClosedConversations(spec, filtered ? null : scope);
  const search = useNameSearch(rows.data);

  function empty(): ReactElement {
    if (rows.status === 'loading') return <Loading />;
    if (rows.error) return <ErrorState error={rows.error} onRetry={rows.retry} />;

    const noMatch = { icon: MagnifyingGlassIcon, title: t('noMatch') };
    if (search.query) return <EmptyState {...noMatch} message={t('noName')} />;
    if (filtered) {
      const clear = { label: t('clearFilters'), onPress: (): void => setParams(NO_FILTERS) };
      return <EmptyState {...noMatch} message={t('noMatchHint')} action={clear} />;
    }
    return (
      <EmptyState icon={ClockCounterClockwiseIcon} title={t('empty')} message={t('emptyHint')} />
    );
  }

  const header = (
    <Header title={t('title')} actions={search.button}>
      {search.field}
      <FilterBar filters={filters} onChange={setParams} />
    </Header>
  );

  return (
    <Screen header={header}>
      <OfflineStrip />
      <SearchMessagesRow query={search.query} />
      <ConversationList
        key={JSON.stringify(filters)}
        data={search.matches}
        renderItem={renderRow}
        // A search that matches little would otherwise page through the whole history.
        onEndReached={search.query ? undefined : loadOlder}
        ListEmptyComponent={empty()}
        ListFooterComponent={
          loadOlder && (
            <Button kind="plain" label={t('older')} pending={loadingOlder} onPress={loadOlder} />
          )
        }
      />
    </Screen>
  );
}
