import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import type { ReactElement } from 'react';
import { choose, FilterChip } from '../ui';
import { useText } from './i18n';
import { useTags } from './useTags';

interface Props {
  value: string | undefined;
  onChange: (tagId: string | undefined) => void;
}

export function TagFilter({ value, onChange }: Props): ReactElement | null {
  const t = useText();
  const tags = useTags();
  if (tags.length === 0 && !value) return null;

  async function ask(): Promise<void> {
    const chosen = await choose<string>({
      title: t('tag'),
      selected: value ?? '',
      options: [{ id: '', name: t('anyTag') }, ...tags].map(({ id, name }) => ({
        value: id,
        label: name,
      })),
    });
    if (chosen !== undefined) onChange(chosen || undefined);
  }

  const label = tags.find(({ id }) => id === value)?.name ?? t('tag');
  return <FilterChip icon={TagIcon} label={label} selected={Boolean(value)} onPress={ask} />;
}
