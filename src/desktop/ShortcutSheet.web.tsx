import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keyLabel, SHORTCUT_NAMES } from '../navigation/shortcuts';
import { radius, Sheet, space, Text, themedStyles } from '../ui';
import { useText } from './i18n';

const ALT = navigator.userAgent.includes('Mac') ? '⌥' : 'Alt';

const LISTED = [
  ...SHORTCUT_NAMES.map((name) => ({ name, keys: [ALT, keyLabel(name)] })),
  { name: 'send', keys: ['Enter'] },
  { name: 'newLine', keys: ['Shift', 'Enter'] },
  { name: 'help', keys: ['?'] },
  { name: 'helpWhileTyping', keys: [ALT, '?'] },
] as const;

export function ShortcutSheet(props: { open: boolean; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const t = useText();

  return (
    <Sheet title={t('shortcuts')} {...props}>
      <View role="list">
        {LISTED.map(({ name, keys }) => (
          <View key={name} role="listitem" style={styles.line}>
            <Text style={styles.name}>{t(`shortcut.${name}`)}</Text>
            {keys.map((key) => (
              <Text key={key} variant="label" center style={styles.key}>
                {key}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  name: { flex: 1 },
  key: {
    minWidth: 28,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
