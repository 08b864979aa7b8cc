import { useMemo, type ReactElement } from 'react';
import { kindOf } from '../../domain/library';
import { FilterChip } from '../ui';
import { ChipRow } from './ChipRow';
import { KIND_ICONS, labelOf } from './entryLook';
import { useText } from './i18n';
import { useLibrary } from './store';
import { latestQuestions, suggestEntries, type Said } from './suggestEntries';
import { useFill, type Addressee } from './useFill';

interface Props {
  conversation: Addressee;
  /** Oldest first. */
  messages: readonly Said[];
  onInsert: (text: string) => void;
}

export function Suggestions({ conversation, messages, onInsert }: Props): ReactElement | null {
  const t = useText();
  const fill = useFill(conversation);
  const indexed = useLibrary((library) => library.indexed);
  const suggested = useMemo(
    () => suggestEntries(indexed.index, latestQuestions(messages)),
    [indexed, messages],
  );
  if (suggested.length === 0) return null;

  return (
    <ChipRow label={t('suggestions')}>
      {suggested.map((entry) => (
        <FilterChip
          key={entry.id}
          icon={KIND_ICONS[kindOf(entry)]}
          label={labelOf(entry)}
          onPress={() => onInsert(fill(entry))}
        />
      ))}
    </ChipRow>
  );
}
