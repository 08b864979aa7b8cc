import { ChatTeardropDotsIcon } from 'phosphor-react-native/src/icons/ChatTeardropDots';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { GlobeSimpleIcon } from 'phosphor-react-native/src/icons/GlobeSimple';
import { WechatLogoIcon } from 'phosphor-react-native/src/icons/WechatLogo';
import type { ReactElement } from 'react';
import type { Channel } from '../../domain/fields';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

const GLYPHS = {
  wechat: { Glyph: WechatLogoIcon, weight: 'fill' },
  qq: { Glyph: ChatTeardropDotsIcon, weight: 'fill' },
  app: { Glyph: DeviceMobileIcon, weight: 'bold' },
  web: { Glyph: GlobeSimpleIcon, weight: 'bold' },
} as const;

interface Props {
  channel: Channel;
  size?: number;
  color?: ColorName;
}

export function ChannelIcon({ channel, size = 16, color = channel }: Props): ReactElement {
  const { colors } = useTheme();
  const { Glyph, weight } = GLYPHS[channel];
  return <Glyph size={size} weight={weight} color={colors[color]} />;
}
