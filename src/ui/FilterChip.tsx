import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  icon?: Icon;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  selected,
  icon,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Glyph = icon ?? (selected ? CheckIcon : undefined);

  return (
    <Touchable
      label={accessibilityLabel}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Glyph && <Glyph size={16} weight={selected ? 'bold' : 'regular'} color={colors.accent} />}
        <Text
          variant="label"
          color={selected ? 'accent' : 'ink'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: 'transparent',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.full,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontWeight: '500' },
}));
