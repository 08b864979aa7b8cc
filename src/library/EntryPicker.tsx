import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { scopeOf, type Entry, type EntryKind } from '../../domain/library';
import { EmptyState, SearchField, Sheet, space, useWide } from '../ui';
import { ListCell } from '../ui/ListCell';
import { CategoryFilter } from './CategoryFilter';
import { KIND_ICONS } from './entryLook';
import { EntryRow } from './EntryRow';
import { useText } from './i18n';
import { NotLoaded } from './NotLoaded';
import { useFoundEntries, useIsLoaded } from './useEntries';
import { useFill, type Addressee } from './useFill';
import { useHighlight } from './useHighlight';

interface PickerProps {
  open: boolean;
  onClose: () => void;
  onClosed?: () => void;
  conversation: Addressee;
  onInsert: (text: string) => void;
}

type Props = PickerProps & { kind: EntryKind };

function Choices({ kind, open, conversation, onInsert, onClose }: Props): ReactElement {
  const t = useText();
  const wide = useWide();
  const fill = useFill(conversation);
  const loaded = useIsLoaded(kind);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string>();
  const found = useFoundEntries(kind, query, category);
  const { highlighted, moveBy } = useHighlight(found.length, query);
  const list = useRef<FlashListRef<Entry>>(null);

  function pick(entry: Entry | undefined): void {
    // A second tap can land while the sheet slides away.
    if (!entry || !open) return;
    onInsert(fill(entry));
    onClose();
  }

  function search(typed: string): void {
    setQuery(typed);
    list.current?.scrollToTop({ animated: false });
  }

  function followArrows(event: TextInputKeyPressEvent): void {
    const index = moveBy(event.nativeEvent.key);
    if (index === null) return;
    event.preventDefault();
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  const nothing =
    query || category ? (
      <EmptyState icon={MagnifyingGlassIcon} title={t('noMatch')} message={t('noMatchHint')} />
    ) : (
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={t(`${kind}.none`)}
        message={t(`${kind}.noneHint`)}
      />
    );

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.search}>
          <SearchField
            label={t(`${kind}.search`)}
            value={query}
            autoFocus={wide}
            submitBehavior={wide ? 'submit' : 'blurAndSubmit'}
            onChangeText={search}
            onKeyPress={followArrows}
            onSubmitEditing={() => wide && pick(found[highlighted])}
          />
        </View>
        {kind === 'knowledge' && (
          <View style={styles.category}>
            <CategoryFilter value={category} onChange={setCategory} />
          </View>
        )}
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        ref={list}
        data={found}
        keyExtractor={(entry) => entry.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={loaded ? nothing : <NotLoaded />}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            text={fill(item)}
            note={t(`scope.${scopeOf(item)}`)}
            current={wide && index === highlighted}
            onPress={() => pick(item)}
          />
        )}
      />
    </>
  );
}

function EntryPicker(props: Props): ReactElement {
  const { kind, open, onClose, onClosed } = props;
  const t = useText();
  return (
    <Sheet tall title={t(`${kind}.name`)} open={open} onClose={onClose} onClosed={onClosed}>
      <Choices {...props} />
    </Sheet>
  );
}

export function PhrasePicker(props: PickerProps): ReactElement {
  return <EntryPicker kind="phrases" {...props} />;
}

export function KnowledgePicker(props: PickerProps): ReactElement {
  return <EntryPicker kind="knowledge" {...props} />;
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  search: { flex: 1 },
  category: { maxWidth: '40%' },
});
