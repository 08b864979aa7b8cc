import { Router } from 'express';
import type { Channel } from '../../../domain/fields';
import type { ChannelAdapter } from './adapter';
import { webAdapter } from './web';

export const adapters: { [C in Channel]?: ChannelAdapter<C> } = { web: webAdapter };

export const channelRoutes = Router();
for (const [channel, { routes }] of Object.entries(adapters)) {
  channelRoutes.use(`/:workspaceCode/${channel}`, routes);
}
