import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, LoadBar, space, Text, type Tone } from '../ui';
import { countLabel } from './labels';

interface Props {
  title: string;
  tone: Tone;
  shares: { name: string; count: number }[];
}

export function SharesCard({ title, tone, shares }: Props): ReactElement {
  const most = Math.max(...shares.map(({ count }) => count));

  return (
    <Card title={title} padded>
      <View style={styles.shares}>
        {shares.map(({ name, count }) => (
          <View key={name}>
            <View style={styles.words}>
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="label">{countLabel(count)}</Text>
            </View>
            <LoadBar value={count} max={most} label={name} tone={tone} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shares: { gap: space.sm },
  words: { flexDirection: 'row', gap: space.md },
  name: { flex: 1, fontWeight: '400' },
});
