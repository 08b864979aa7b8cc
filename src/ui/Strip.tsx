import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { useTheme } from './theme';
import { space, TONES, TOUCH_TARGET, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
  onPress?: () => void;
}

/** A thin notice across a pane. The content under it stays. */
export function Strip({
  message,
  tone = 'neutral',
  icon: Glyph,
  action,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];

  const words = (
    <>
      {Glyph && <Glyph size={16} weight="bold" color={colors[ink]} />}
      <Text variant="caption" color={ink} style={styles.message}>
        {message}
      </Text>
    </>
  );

  return (
    <View style={[styles.strip, { backgroundColor: colors[fill] }]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.words, styles.target]}>
          {words}
          <CaretRightIcon size={14} weight="bold" color={colors[ink]} />
        </Touchable>
      ) : (
        <View role="status" aria-live="polite" style={styles.words}>
          {words}
        </View>
      )}
      {action && <Button kind="plain" small {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  target: { minHeight: TOUCH_TARGET },
  message: { flex: 1, fontWeight: '600' },
});
