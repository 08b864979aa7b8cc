import { useState, type ReactElement } from 'react';
import { mayChange, scopeOf, type EntryKind } from '../../domain/library';
import { goBack, useViewParams } from '../navigation';
import { useSession } from '../sync';
import { EmptyState, Header, Screen } from '../ui';
import { NEW_ENTRY } from './actions';
import { EntryEditor } from './EntryEditor';
import { KIND_ICONS } from './entryLook';
import { EntryReader } from './EntryReader';
import { useText } from './i18n';
import { NotLoaded } from './NotLoaded';
import { useEntries, useIsLoaded } from './useEntries';

function StoredEntry({ kind, id }: { kind: EntryKind; id?: string }): ReactElement {
  const t = useText();
  const agent = useSession((session) => session.agent);
  const loaded = useIsLoaded(kind);
  const live = useEntries(kind).find((entry) => entry.id === id);

  // What is being typed must outlast a deletion on another device.
  const [lastSeen, setLastSeen] = useState(live);
  if (live && live !== lastSeen) setLastSeen(live);

  if (lastSeen && mayChange(scopeOf(lastSeen), agent)) {
    return <EntryEditor kind={kind} entry={lastSeen} gone={!live} />;
  }
  if (live) return <EntryReader entry={live} />;

  return (
    <Screen header={<Header title={t(`${kind}.one`)} />}>
      {loaded ? (
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t('gone')}
          message={t('goneHint')}
          action={{ label: t('backToLibrary'), onPress: goBack }}
        />
      ) : (
        <NotLoaded />
      )}
    </Screen>
  );
}

function EntryScreen({ kind }: { kind: EntryKind }): ReactElement {
  const [{ id }] = useViewParams<{ id: string }>();
  return id === NEW_ENTRY ? (
    <EntryEditor kind={kind} />
  ) : (
    <StoredEntry key={id} kind={kind} id={id} />
  );
}

export function PhraseScreen(): ReactElement {
  return <EntryScreen kind="phrases" />;
}

export function KnowledgeScreen(): ReactElement {
  return <EntryScreen kind="knowledge" />;
}
