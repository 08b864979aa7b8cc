import type { ChannelAdapter } from '../adapter';
import { ChannelFault } from '../fault';
import { webRoutes } from './routes';

export const webAdapter: ChannelAdapter<'web'> = {
  routes: webRoutes,
  testConnection: ({ settings }) => {
    if (settings.allowedOrigins.length === 0) throw new ChannelFault('noOrigins');
  },
};
