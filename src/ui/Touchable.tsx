import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from './pressOnSpace';
import { themedStyles } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** Needed unless the text inside already names the control. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ label, role = 'button', style, ...props }: Props): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        (pressed || hovered) && styles.tinted,
        style,
        pressed && styles.pressed,
      ]}
      {...(role !== 'button' && pressOnSpace)}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Drawn inside the edge, where a card or a list can't clip it.
  focusRing: { outlineOffset: -2, outlineColor: colors.accent },
  tinted: { backgroundColor: colors.pressed },
  pressed: { opacity: 0.72 },
}));
