import { FolderSimpleIcon } from 'phosphor-react-native/src/icons/FolderSimple';
import { useMemo, type ReactElement } from 'react';
import { choose, FilterChip } from '../ui';
import { useText } from './i18n';
import { categoriesOf } from './shelfContents';
import { useEntries } from './useEntries';

interface Props {
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryFilter({ value, onChange }: Props): ReactElement | null {
  const t = useText();
  const entries = useEntries('knowledge');
  const categories = useMemo(() => categoriesOf(entries), [entries]);
  if (categories.length === 0 && !value) return null;

  async function ask(): Promise<void> {
    const chosen = await choose<string>({
      title: t('field.category'),
      selected: value ?? '',
      options: ['', ...categories].map((name) => ({
        value: name,
        label: name || t('allCategories'),
      })),
    });
    if (chosen !== undefined) onChange(chosen || undefined);
  }

  return (
    <FilterChip
      icon={FolderSimpleIcon}
      label={value ?? t('field.category')}
      selected={Boolean(value)}
      onPress={ask}
    />
  );
}
