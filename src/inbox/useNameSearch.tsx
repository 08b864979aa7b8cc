import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useCommonText } from '../i18n';
import { useShortcut } from '../navigation';
import { IconButton, SearchField } from '../ui';
import { useText } from './i18n';

interface NameSearch {
  /** Trails the field, so that filtering a long list never holds up typing. */
  query: string;
  button: ReactNode;
  field: ReactNode;
}

/** A header button, and the field that it opens. */
export function useNameSearch(onSubmit: (query: string) => void): NameSearch {
  const t = useText();
  const common = useCommonText();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string>();
  const open = typed !== undefined;

  useShortcut('search', () => (open ? input.current?.focus() : setTyped('')));

  return {
    query: useDeferredValue(typed?.trim() ?? ''),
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
        onSubmitEditing={() => typed.trim() && onSubmit(typed.trim())}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setTyped(undefined)}
      />
    ),
  };
}
