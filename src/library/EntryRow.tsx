import type { ReactElement } from 'react';
import { View } from 'react-native';
import { categoryOf, contentOf, type Entry } from '../../domain/library';
import { Chip, space, Text, themedStyles, Touchable } from '../ui';
import { labelOf, openingOf } from './entryLook';

interface Props {
  entry: Entry;
  /** In place of the entry's own text. */
  text?: string;
  note?: string;
  current?: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, text, note, current, onPress }: Props): ReactElement {
  const styles = useStyles();
  const category = categoryOf(entry);

  return (
    <Touchable
      onPress={onPress}
      aria-current={current || undefined}
      style={[styles.row, current && styles.current]}
    >
      <View style={styles.heading}>
        <Text variant="row" bold numberOfLines={1} style={styles.name}>
          {labelOf(entry)}
        </Text>
        {category !== '' && (
          <View style={styles.category}>
            <Chip label={category} tone="accent" />
          </View>
        )}
        {note ? (
          <Text variant="caption" color="quiet" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="label" color="quiet" numberOfLines={2} style={styles.text}>
        {openingOf(text ?? contentOf(entry))}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: 2, paddingHorizontal: space.lg + space.xs, paddingVertical: space.md },
  current: { backgroundColor: colors.raised },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  category: { maxWidth: '35%' },
  note: { marginLeft: 'auto', flexShrink: 0 },
  text: { fontWeight: '400' },
}));
