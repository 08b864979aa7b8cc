import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Capsule } from './Capsule';
import { Dot } from './Dot';
import { haptics } from './haptics';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_TARGET, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  /** An option's tone shows as a dot while it is chosen. */
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const chosen = options.findIndex((option) => option.value === value);

  return (
    <View role="tablist" aria-label={label} style={[styles.track, disabled && styles.disabled]}>
      <Capsule index={chosen} count={options.length} />
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === chosen}
          disabled={disabled}
          style={styles.segment}
          onPress={() => {
            haptics.tap();
            onChange(option.value);
          }}
        >
          {option.tone && index === chosen && <Dot tone={option.tone} />}
          <Text
            variant="label"
            color={index === chosen ? 'ink' : 'quiet'}
            center
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: 'transparent',
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
}));
