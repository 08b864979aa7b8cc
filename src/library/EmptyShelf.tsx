import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { EntryKind, Scope } from '../../domain/library';
import { EmptyState, useBottomInset } from '../ui';
import { KIND_ICONS } from './entryLook';
import { useText } from './i18n';
import { NotLoaded } from './NotLoaded';
import { useLibrary } from './store';

interface Props {
  kind: EntryKind;
  scope: Scope;
  filtered: boolean;
  matchesElsewhere: number;
  /** Left out where the agent may not add. */
  onAdd?: () => void;
  onShow: (scope: Scope) => void;
}

function Explanation({
  kind,
  scope,
  filtered,
  matchesElsewhere,
  onAdd,
  onShow,
}: Props): ReactElement {
  const t = useText();
  const loaded = useLibrary((library) => library[kind][scope] !== undefined);
  if (!loaded) return <NotLoaded />;

  if (filtered) {
    const other = scope === 'public' ? 'personal' : 'public';
    const label = t(`showIn.${other}`, { matches: matchesElsewhere });
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('noMatch')}
        message={t('noMatchHint')}
        action={matchesElsewhere > 0 ? { label, onPress: () => onShow(other) } : undefined}
      />
    );
  }

  return (
    <EmptyState
      icon={KIND_ICONS[kind]}
      title={t(onAdd ? `${kind}.first` : `${kind}.none`)}
      message={t(onAdd ? `${kind}.firstHint` : 'supervisorsAdd')}
      action={onAdd && { label: t(`${kind}.add`), onPress: onAdd }}
    />
  );
}

export function EmptyShelf(props: Props): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <Explanation {...props} />
    </ScrollView>
  );
}
