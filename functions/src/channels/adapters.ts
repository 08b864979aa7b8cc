import { Router } from 'express';
import type { Channel } from '../../../domain/fields';
import type { ChannelAdapter } from './adapter';

export const adapters: { [C in Channel]?: ChannelAdapter<C> } = {};

export const channelRoutes = Router();
for (const [channel, { routes }] of Object.entries(adapters)) {
  channelRoutes.use(`/:workspaceCode/${channel}`, routes);
}
