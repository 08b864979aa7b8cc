import { randomUUID } from 'node:crypto';
import type { ChannelAdapter } from '../adapter';
import { postToCallback, sendToApp } from './callback';
import { appRoutes } from './routes';

export const appAdapter: ChannelAdapter<'app'> = {
  routes: appRoutes,
  send: sendToApp,
  testConnection: (account) => {
    const id = randomUUID();
    return postToCallback(account, id, { type: 'test', id, sentAt: new Date() });
  },
};
