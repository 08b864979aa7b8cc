import type { ReactElement } from 'react';

/** An image keeps the SVG's ids to itself. Inline, the pictures on a page would share them. */
export function SvgPicture({ svg, size }: { svg: string; size: number }): ReactElement {
  const source = `data:image/svg+xml;utf8,${encodeURIComponent(svg)}`;
  return <img src={source} alt="" width={size} height={size} draggable={false} />;
}
