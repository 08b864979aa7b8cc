import { channelRoutes } from '../channels/adapters';
import { httpFunction } from '../shared/http';

export const ingest = httpFunction(channelRoutes, {
  // WeChat waits five seconds for its acknowledgement, which a cold start can use up.
  minInstances: 1,
  memory: '512MiB',
});
