import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

export function SvgPicture({ svg, size }: { svg: string; size: number }): ReactElement {
  return <SvgXml xml={svg} width={size} height={size} />;
}
