import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from './motion';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

/** Slides behind the chosen one of `count` equal slots in a pill. */
export function Capsule({ index, count }: { index: number; count: number }): ReactElement {
  const styles = useStyles();
  const position = useDerivedValue(() => withTiming(index, MOTION));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));

  return (
    <View style={styles.lane}>
      <Animated.View style={[styles.capsule, { width: `${100 / count}%` }, slide]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lane: { position: 'absolute', inset: space.xs, overflow: 'hidden', pointerEvents: 'none' },
  capsule: { height: '100%', borderRadius: radius.full, backgroundColor: colors.chosen },
}));
