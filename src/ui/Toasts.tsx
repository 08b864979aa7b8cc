import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { dismissToast, useToasts, type Toast } from './toast';
import { radius, space, TONES, TOUCH_TARGET } from './tokens';

/** Below a header's buttons, and far from the composer and the keyboard. */
const TOP = 68;

const GLYPHS = {
  neutral: undefined,
  accent: undefined,
  good: CheckIcon,
  warn: WarningCircleIcon,
  bad: WarningCircleIcon,
};

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, tone = 'neutral', action } = toast;
  const Glyph = GLYPHS[tone];

  return (
    <View role="alert" style={styles.card}>
      <View style={styles.words}>
        {Glyph && <Glyph size={18} weight="bold" color={colors[TONES[tone].ink]} />}
        <Text variant="label" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          kind="plain"
          small
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function Toasts(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toasts } = useToasts();

  return (
    <View style={[styles.stack, { top: top + TOP }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}

// Only a toast's button takes a press: the rest lets it through to the screen.
const useStyles = themedStyles(({ colors }) => ({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.chosen,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
  action: { marginLeft: -space.md, marginRight: space.xs },
}));
