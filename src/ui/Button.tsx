import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

const INK = { primary: 'onAccent', secondary: 'ink', plain: 'accent', danger: 'bad' } as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  kind?: keyof typeof INK;
  icon?: Icon;
  small?: boolean;
  pending?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Glyph,
  small,
  pending,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = useTheme().colors[INK[kind]];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || pending}
      aria-busy={pending}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.face, small && styles.small, styles[kind]]}>
        {pending ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          Glyph && <Glyph size={small ? 16 : 20} weight="bold" color={ink} />
        )}
        <Text variant={small ? 'label' : 'row'} color={INK[kind]} bold center style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: 'transparent',
  },
  face: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  small: { minHeight: 36, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.chosen },
  danger: { backgroundColor: colors.badSoft },
  plain: { paddingHorizontal: space.md },
  disabled: { opacity: 0.45 },
}));
