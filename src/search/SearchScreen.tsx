import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { QUERY_LIMIT } from '../../domain/messageSearch';
import { useViewParams } from '../navigation';
import { EmptyState, Header, Screen, SearchField } from '../ui';
import { useText } from './i18n';
import { SearchResults } from './SearchResults';

// Each search costs reads on the server, so it waits for a pause in the typing.
const PAUSE_MS = 450;

export function SearchScreen(): ReactElement {
  const t = useText();
  const [{ q = '' }, setParams] = useViewParams<{ q: string }>();
  const query = String(q).trim().slice(0, QUERY_LIMIT);
  const [typed, setTyped] = useState(query);

  const search = (): void => setParams({ q: typed.trim() });
  const onPause = useEffectEvent(search);
  useEffect(() => {
    if (typed.trim() === query) return;
    const timer = setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, query]);

  const header = (
    <Header title={t('title')}>
      <SearchField
        label={t('title')}
        placeholder={t('placeholder')}
        value={typed}
        maxLength={QUERY_LIMIT}
        autoFocus={query === ''}
        onChangeText={setTyped}
        onSubmitEditing={search}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      {query === '' ? (
        <EmptyState icon={MagnifyingGlassIcon} title={t('start')} message={t('startHint')} />
      ) : (
        <SearchResults key={query} query={query} />
      )}
    </Screen>
  );
}
