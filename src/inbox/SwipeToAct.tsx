import type { Icon } from 'phosphor-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { haptics, space, Text, useTheme } from '../ui';

const ACTION_WIDTH = 96;

interface Props {
  label: string;
  icon: Icon;
  color: 'accent' | 'good';
  enabled: boolean;
  onDragStart: () => void;
  /** Called when the row has returned to its resting position. */
  onReset: () => void;
  onAct: () => void;
  children: ReactNode;
}

/** Acts when its row is dragged left past the label and let go, then springs back. */
export function SwipeToAct({
  label,
  icon: Glyph,
  color,
  enabled,
  onDragStart,
  onReset,
  onAct,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.9}
      onSwipeableOpenStartDrag={onDragStart}
      onSwipeableClose={onReset}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        haptics.tap();
        onAct();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors[color] }]}>
          <Glyph size={20} weight="bold" color={colors.onAccent} />
          <Text variant="micro" color="onAccent" bold maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
