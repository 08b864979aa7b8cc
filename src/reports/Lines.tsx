import type { ReactElement } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import type { MarksProps } from './chart';

const MOST_DOTS = 14;

export function Lines({ series, plot, chosen }: MarksProps): ReactElement {
  return (
    <G>
      {series.map(({ name, color, values, dashed }) => {
        const points = values.flatMap((value, column) =>
          value === null ? [] : { column, x: plot.x(column), y: plot.y(value) },
        );
        const dots = points.filter(({ column }) => points.length <= MOST_DOTS || column === chosen);
        return (
          <G key={name}>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={dashed ? 1.5 : 2.5}
              strokeDasharray={dashed ? '4 5' : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {dots.map(({ column, x, y }) => (
              <Circle key={column} cx={x} cy={y} r={column === chosen ? 4.5 : 3} fill={color} />
            ))}
          </G>
        );
      })}
    </G>
  );
}
