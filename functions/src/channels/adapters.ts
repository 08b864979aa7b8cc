import { Router } from 'express';
import type { Channel } from '../../../domain/fields';
import type { ChannelAdapter } from './adapter';
import { appAdapter } from './app';
import { qqAdapter } from './qq';
import { webAdapter } from './web';
import { wechatAdapter } from './wechat';

const adapters: { [C in Channel]: ChannelAdapter<C> } = {
  wechat: wechatAdapter,
  app: appAdapter,
  qq: qqAdapter,
  web: webAdapter,
};

export function adapterOf<C extends Channel>(channel: C): ChannelAdapter<C> {
  return adapters[channel];
}

export const channelRoutes = Router();
for (const [channel, { routes }] of Object.entries(adapters)) {
  channelRoutes.use(`/:workspaceCode/${channel}`, routes);
}
