import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { openDetail } from '../navigation';
import { Row } from '../ui';
import { useText } from './i18n';

export function openMessageSearch(query: string): void {
  openDetail({ pathname: '/search', params: { q: query.trim() } });
}

/** Leads from a list's search by name to the search inside messages. */
export function SearchMessagesRow({ query }: { query: string }): ReactElement | null {
  const t = useText();
  if (query.trim() === '') return null;

  return (
    <Row
      chevron
      tone="accent"
      icon={MagnifyingGlassIcon}
      title={t('searchFor', { query: query.trim() })}
      onPress={() => openMessageSearch(query)}
    />
  );
}
