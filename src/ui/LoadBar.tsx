import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from './theme';
import { radius, space, TONES, type Tone } from './tokens';

interface Props {
  value: number;
  max: number;
  label: string;
  /** By default the bar turns from green to red as it fills. */
  tone?: Tone;
}

function loadTone(share: number): Tone {
  if (share >= 1) return 'bad';
  return share >= 0.7 ? 'warn' : 'good';
}

export function LoadBar({ value, max, label, tone }: Props): ReactElement {
  const styles = useStyles();
  const share = max > 0 ? Math.min(value / max, 1) : 0;
  const backgroundColor = useTheme().colors[TONES[tone ?? loadTone(share)].ink];

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { marginVertical: space.xs, borderRadius: radius.full, backgroundColor: colors.line },
  fill: { height: 4, borderRadius: radius.full },
}));
