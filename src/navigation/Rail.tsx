import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, radius, space, themedStyles } from '../ui';
import { useText } from './i18n';
import { TabButton, type TabChoice } from './TabButton';
import { TABS } from './tabs';

export const RAIL_WIDTH = 76;

/** The tabs, down the side of a wide window. */
export function Rail(choice: TabChoice): ReactElement {
  const styles = useStyles();
  const t = useText();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.rail, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}>
      <Logo size={36} />
      <View
        role="tablist"
        aria-label={t('sections')}
        aria-orientation="vertical"
        style={styles.tabs}
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab}
            tab={tab}
            style={[
              styles.button,
              tab === choice.current && styles.current,
              tab === 'me' && styles.last,
            ]}
            {...choice}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: space.lg,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.panel,
  },
  tabs: { flex: 1, alignSelf: 'stretch', gap: space.xs, paddingHorizontal: 6 },
  button: { minHeight: 58, borderRadius: radius.md },
  current: { backgroundColor: colors.chosen },
  last: { marginTop: 'auto' },
}));
