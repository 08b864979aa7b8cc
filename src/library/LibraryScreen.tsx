import { FlashList } from '@shopify/flash-list';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ENTRY_KINDS, scopeOf, SCOPES } from '../../domain/library';
import { openDetail, useOpenDetailId, usePaneVisible, useShortcut } from '../navigation';
import { OfflineStrip } from '../sync/OfflineStrip';
import {
  choose,
  FilterChip,
  Header,
  IconButton,
  Screen,
  SearchField,
  Segmented,
  useBottomInset,
} from '../ui';
import { ListCell } from '../ui/ListCell';
import { entryHref, exportEntries, newEntryHref } from './actions';
import { CategoryFilter } from './CategoryFilter';
import { ChipRow } from './ChipRow';
import { EmptyShelf } from './EmptyShelf';
import { EntryRow } from './EntryRow';
import { useText } from './i18n';
import { useLibrary } from './store';
import { useFoundEntries } from './useEntries';
import { useShelfParams, useWritableScope } from './useShelfParams';

export function LibraryScreen(): ReactElement {
  const t = useText();
  const paddingBottom = useBottomInset();
  const openId = useOpenDetailId();
  const [{ kind, scope, category }, setParams] = useShelfParams();
  const writable = useWritableScope(scope);
  const shelf = useLibrary((library) => library[kind][scope]);

  const [query, setQuery] = useState('');
  const searchField = useRef<TextInput>(null);
  useShortcut('search', () => searchField.current?.focus(), usePaneVisible());

  const found = useFoundEntries(kind, useDeferredValue(query), category);
  const shown = useMemo(() => found.filter((entry) => scopeOf(entry) === scope), [found, scope]);
  const elsewhere = found.length - shown.length;

  const add = (): void => openDetail(newEntryHref(kind, writable));

  async function offerFiles(): Promise<void> {
    const actions = shelf?.length ? (['import', 'export'] as const) : (['import'] as const);
    const chosen = await choose({
      title: t('files.title'),
      options: actions.map((value) => ({ value, label: t(`files.${value}`) })),
    });
    if (chosen === 'import') openDetail({ pathname: '/import', params: { kind, scope: writable } });
    if (chosen === 'export') await exportEntries(kind, scope, shelf ?? []);
  }

  const header = (
    <Header
      title={t('title')}
      actions={
        <>
          <IconButton icon={DotsThreeIcon} label={t('files.title')} onPress={offerFiles} />
          <IconButton kind="primary" icon={PlusIcon} label={t(`${kind}.new`)} onPress={add} />
        </>
      }
    >
      <Segmented
        label={t('title')}
        options={ENTRY_KINDS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={kind}
        onChange={(value) => setParams({ kind: value, category: undefined })}
      />
      <SearchField
        ref={searchField}
        label={t(`${kind}.search`)}
        value={query}
        onChangeText={setQuery}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <OfflineStrip />
      <ChipRow inset label={t('filters')}>
        {SCOPES.map((value) => (
          <FilterChip
            key={value}
            label={`${t(`scope.${value}`)} ${(value === scope ? shown.length : elsewhere) || ''}`.trim()}
            selected={value === scope}
            onPress={() => setParams({ scope: value })}
          />
        ))}
        {kind === 'knowledge' && (
          <CategoryFilter value={category} onChange={(value) => setParams({ category: value })} />
        )}
      </ChipRow>
      {shown.length === 0 ? (
        <EmptyShelf
          kind={kind}
          scope={scope}
          filtered={Boolean(query.trim() || category)}
          matchesElsewhere={elsewhere}
          onAdd={writable === scope ? add : undefined}
          onShow={(other) => setParams({ scope: other })}
        />
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          key={`${kind} ${scope} ${category}`}
          data={shown}
          keyExtractor={(entry) => entry.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item }) => (
            <EntryRow
              entry={item}
              current={item.id === openId}
              onPress={() => openDetail(entryHref(item))}
            />
          )}
        />
      )}
    </Screen>
  );
}
