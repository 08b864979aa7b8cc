import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, useTheme } from '../ui';
import { Capsule } from '../ui/Capsule';
import { useText } from './i18n';
import { TabButton, type TabChoice } from './TabButton';
import { TABS } from './tabs';

const HEIGHT = 60;
const MARGIN = 20;

function useLift(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, MARGIN);
}

/** How much of a screen's bottom the bar floats over. */
export function useTabBarCover(): number {
  return useLift() + HEIGHT + space.sm;
}

function Glass(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  if (isLiquidGlassAvailable()) return <GlassView colorScheme={scheme} style={styles.ground} />;

  return (
    <BlurView tint={scheme} intensity={60} style={[styles.ground, styles.frosted]}>
      <View style={styles.tint} />
    </BlurView>
  );
}

export function TabBar(choice: TabChoice): ReactElement {
  const styles = useStyles();
  const t = useText();
  const bottom = useLift();

  return (
    <View role="tablist" aria-label={t('sections')} style={[styles.bar, { bottom }]}>
      <Glass />
      <Capsule index={TABS.indexOf(choice.current)} count={TABS.length} />
      {TABS.map((tab) => (
        <TabButton key={tab} tab={tab} style={styles.button} {...choice} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    height: HEIGHT,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.full,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  ground: { position: 'absolute', inset: 0, borderRadius: HEIGHT / 2 },
  frosted: { overflow: 'hidden', borderWidth: 1, borderColor: colors.line },
  tint: { flex: 1, backgroundColor: colors.glass },
  button: { flex: 1, borderRadius: radius.full },
}));
