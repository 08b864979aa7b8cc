import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { space, Text } from '../ui';
import type { Series } from './chart';

interface Props {
  series: Series[];
  valueOf: (series: Series) => string;
  thickness: number;
}

export function Legend({ series, valueOf, thickness }: Props): ReactElement {
  return (
    <View style={styles.legend}>
      {series.map((one) => (
        <View key={one.name} style={styles.entry}>
          <Svg width={12} height={12} aria-hidden>
            <Line
              x1={thickness / 2}
              x2={12 - thickness / 2}
              y1={6}
              y2={6}
              stroke={one.color}
              strokeWidth={thickness}
              strokeLinecap="round"
              strokeDasharray={one.dashed ? '2 5' : undefined}
            />
          </Svg>
          <Text variant="caption" color="quiet">
            {one.name}{' '}
            <Text variant="caption" bold>
              {valueOf(one)}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
