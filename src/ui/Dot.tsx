import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { radius, TONES, type Tone } from './tokens';

export function Dot({ tone }: { tone: Tone }): ReactElement {
  const backgroundColor = useTheme().colors[TONES[tone].ink];
  return <View style={{ width: 8, height: 8, borderRadius: radius.full, backgroundColor }} />;
}
