import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from './Dot';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, TONES, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  dot?: boolean;
  icon?: Icon;
}

export function Chip({ label, tone = 'neutral', dot, icon: Glyph }: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {dot && <Dot tone={tone} />}
      {Glyph && <Glyph size={12} weight="fill" color={colors[ink]} />}
      <Text
        variant="micro"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
