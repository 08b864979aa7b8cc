import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { openConversation, useShortcut } from '../navigation';
import { openMessageSearch } from '../search';
import { IconButton, SearchField } from '../ui';
import { useText } from './i18n';
import { matchingName } from './matching';

interface NameSearch {
  /** Trails the field, so that filtering a long list never holds up typing. */
  query: string;
  matches: Conversation[];
  button: ReactNode;
  field: ReactNode;
}

/** A header button, and the field that it opens. */
export function useNameSearch(rows: Conversation[] | undefined): NameSearch {
  const t = useText();
  const common = useCommonText();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string>();
  const open = typed !== undefined;
  const query = useDeferredValue(typed?.trim() ?? '');
  const matches = useMemo(() => matchingName(rows ?? [], query), [rows, query]);

  function submit(): void {
    if (!typed?.trim()) return;
    const [first] = matchingName(rows ?? [], typed);
    if (first) openConversation(first.id);
    else openMessageSearch(typed);
  }

  useShortcut('search', () => (open ? input.current?.focus() : setTyped('')));

  return {
    query,
    matches,
    button: (
      <IconButton
        icon={open ? XIcon : MagnifyingGlassIcon}
        label={open ? t('endSearch') : common('search')}
        onPress={() => setTyped(open ? undefined : '')}
      />
    ),
    field: open && (
      <SearchField
        ref={input}
        autoFocus
        label={t('searchByName')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setTyped(undefined)}
      />
    ),
  };
}
