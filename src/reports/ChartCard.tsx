import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, space, Text, useTheme } from '../ui';
import { axisTicks, COUNT_STEPS, DURATION_STEPS, labelRhythm } from './axis';
import { Bars } from './Bars';
import { stackedHeight, type Plot, type Series } from './chart';
import type { Columns } from './columns';
import { countLabel, durationLabel } from './labels';
import { Legend } from './Legend';
import { Lines } from './Lines';

const HEIGHT = 156;
const TOP = 8;
const LABEL_BOX = 72;

const KINDS = {
  counts: { Marks: Bars, steps: COUNT_STEPS, format: countLabel, swatch: 10 },
  durations: { Marks: Lines, steps: DURATION_STEPS, format: durationLabel, swatch: 2.5 },
};

interface Props {
  title: string;
  /** Shown until a column is touched or pointed at. */
  summary: string;
  /** Counts are stacked bars, and durations are lines. */
  kind: keyof typeof KINDS;
  columns: Columns;
  series: Series[];
}

export function ChartCard({ title, summary, kind, columns, series }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState<number | null>(null);
  const { Marks, steps, format, swatch } = KINDS[kind];
  const { names, labels } = columns;

  const valuesAt = (column: number): (number | null)[] =>
    kind === 'counts'
      ? [stackedHeight(series, column)]
      : series.map(({ values }) => values[column] ?? null);
  const highest = Math.max(...names.flatMap((_, column) => valuesAt(column).map(Number)));
  const ticks = axisTicks(highest, steps);
  const columnWidth = width / names.length;
  const plot: Plot = {
    columnWidth,
    x: (column) => (column + 0.5) * columnWidth,
    y: (value) => TOP + (HEIGHT - 2 * TOP) * (1 - value / Math.max(...ticks)),
  };
  const every = labelRhythm(columnWidth, columns.labelWidth, columns.rhythms);
  const pointAt = (x: number): void =>
    setChosen(Math.max(0, Math.min(names.length - 1, Math.floor(x / columnWidth))));
  const spoken = names.map((name, column) => `${name}: ${valuesAt(column).map(format).join(', ')}`);

  return (
    <Card title={title} padded>
      <View style={styles.readout}>
        <Text variant="label" style={styles.fill}>
          {chosen === null ? summary : names[chosen]}
        </Text>
        {chosen !== null && kind === 'counts' && (
          <Text variant="label">{format(stackedHeight(series, chosen))}</Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${spoken.join('; ')}`}
        style={styles.chart}
      >
        <View style={styles.ticks}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="micro"
              color="quiet"
              maxFontSizeMultiplier={1.2}
              style={styles.tick}
            >
              {tick === 0 ? 0 : format(tick)}
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT} style={styles.drawing}>
            {chosen !== null && (
              <Rect
                x={chosen * columnWidth}
                y={TOP}
                width={columnWidth}
                height={HEIGHT - 2 * TOP}
                fill={colors.chosen}
              />
            )}
            {ticks.map(plot.y).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
            ))}
            {width > 0 && <Marks series={series} plot={plot} chosen={chosen} />}
          </Svg>
          {labels.map(
            (label, column) =>
              width > 0 &&
              column % every === 0 && (
                <Text
                  key={names[column]}
                  variant="micro"
                  color="quiet"
                  center
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, { left: plot.x(column) - LABEL_BOX / 2 }]}
                >
                  {label}
                </Text>
              ),
          )}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => pointAt(nativeEvent.locationX)}
            onResponderMove={({ nativeEvent }) => pointAt(nativeEvent.locationX)}
            onPointerMove={({ nativeEvent }) => pointAt(nativeEvent.offsetX)}
            onPointerLeave={({ nativeEvent }) =>
              nativeEvent.pointerType === 'mouse' && setChosen(null)
            }
          />
        </View>
      </View>
      <Legend
        series={series}
        thickness={swatch}
        valueOf={({ values, overall }) =>
          format(chosen === null ? overall : (values[chosen] ?? null))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', gap: space.sm, marginBottom: -space.xs },
  fill: { flex: 1 },
  chart: { flexDirection: 'row', gap: space.sm },
  ticks: { height: HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  tick: { fontWeight: '400', textAlign: 'right' },
  plot: { flex: 1, height: HEIGHT + space.lg },
  drawing: { position: 'absolute' },
  label: { position: 'absolute', top: HEIGHT, width: LABEL_BOX, fontWeight: '400' },
});
