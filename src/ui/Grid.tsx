import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  columns: number;
  gap: number;
  children: ReactNode;
}

/** Equal cells, left to right. Those of a short last row stretch to fill it. */
export function Grid({ columns, gap, children }: Props): ReactElement {
  const cell = { width: `${100 / columns}%`, padding: gap / 2 } as const;

  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => child && <View style={[styles.cell, cell]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
});
