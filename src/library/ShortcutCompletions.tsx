import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, Text, themedStyles, TOUCH_TARGET, Touchable, useWide } from '../ui';
import { labelOf, openingOf } from './entryLook';
import { useText } from './i18n';
import type { Completion } from './useShortcutCompletion';

interface Props {
  completion: Completion;
}

export function ShortcutCompletions({ completion }: Props): ReactElement | null {
  const { matches, highlighted, fill, pick } = completion;
  const styles = useStyles();
  const t = useText();
  const wide = useWide();
  if (matches.length === 0) return null;

  return (
    <View role="group" aria-label={t('completions')}>
      {matches.map((entry, index) => (
        <Touchable
          key={entry.id}
          onPress={() => pick(entry)}
          style={[styles.row, wide && index === highlighted && styles.highlighted]}
        >
          <Text variant="label" color="accent" numberOfLines={1} style={styles.shortcut}>
            {labelOf(entry)}
          </Text>
          <Text numberOfLines={1} style={styles.text}>
            {openingOf(fill(entry))}
          </Text>
          {wide && index === highlighted && (
            <Text variant="micro" color="quiet" aria-hidden>
              Enter
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  highlighted: { backgroundColor: colors.raised },
  shortcut: { minWidth: 64, maxWidth: '45%' },
  text: { flex: 1 },
}));
