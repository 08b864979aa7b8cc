import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Action } from './Button';
import { themedStyles, useTheme } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

const INK = { raised: 'ink', plain: 'quiet', primary: 'onAccent' } as const;

interface Props extends Action {
  icon: Icon;
  kind?: keyof typeof INK;
  pending?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  kind = 'raised',
  pending,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = useTheme().colors[INK[kind]];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || pending}
      aria-busy={pending}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.disc, kind !== 'plain' && styles[kind]]}>
        {pending ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          <Glyph size={20} weight="bold" color={ink} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2, borderRadius: radius.full },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  raised: { backgroundColor: colors.raised },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
