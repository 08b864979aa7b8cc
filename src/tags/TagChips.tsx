import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, space } from '../ui';
import { useTags } from './useTags';

const MOST_SHOWN = 3;

export function TagChips({ tagIds }: { tagIds: string[] }): ReactElement | null {
  const tags = useTags(tagIds);
  if (tags.length === 0) return null;

  return (
    <View style={styles.chips}>
      {tags.slice(0, MOST_SHOWN).map(({ id, name }) => (
        <View key={id} style={styles.chip}>
          <Chip icon={TagIcon} label={name} />
        </View>
      ))}
      {tags.length > MOST_SHOWN && <Chip label={`+${tags.length - MOST_SHOWN}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', gap: space.xs },
  chip: { flexShrink: 1 },
});
