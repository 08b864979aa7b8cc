import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { stackedHeight, type MarksProps } from './chart';

const WIDEST = 36;
const CORNER = 4;
const GAP = 1;

function outline(left: number, width: number, top: number, bottom: number, round: boolean): string {
  const corner = round ? Math.min(CORNER, width / 2, bottom - top) : 0;
  const right = left + width;
  return (
    `M${left} ${bottom}V${top + corner}Q${left} ${top} ${left + corner} ${top}` +
    `H${right - corner}Q${right} ${top} ${right} ${top + corner}V${bottom}Z`
  );
}

/** Stacked bars, drawn as one path for each series. */
export function Bars({ series, plot }: MarksProps): ReactElement {
  const width = Math.min(WIDEST, plot.columnWidth * 0.68);

  const segment = (layer: number, column: number, value: number | null): string => {
    if (!value) return '';
    const under = stackedHeight(series.slice(0, layer), column);
    const top = plot.y(under + value);
    const bottom = Math.max(top + 1, plot.y(under) - (under > 0 ? GAP : 0));
    const uppermost = under + value === stackedHeight(series, column);
    return outline(plot.x(column) - width / 2, width, top, bottom, uppermost);
  };

  return (
    <G>
      {series.map(({ name, color, values }, layer) => (
        <Path
          key={name}
          fill={color}
          d={values.map((value, column) => segment(layer, column, value)).join('')}
        />
      ))}
    </G>
  );
}
