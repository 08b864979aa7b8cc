import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from './motion';
import { themedStyles } from './theme';
import { radius } from './tokens';

const THUMB = 20;

/** Drawn here because a browser's own input can't sit inside the row that takes the press. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB : 0, MOTION) }],
  }));

  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: THUMB * 2 + 6,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.quiet,
  },
  on: { backgroundColor: colors.accent },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.full, backgroundColor: colors.panel },
}));
