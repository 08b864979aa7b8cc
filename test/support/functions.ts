import express from 'express';
import type { CallableFunction, CallableRequest, HttpsFunction } from 'firebase-functions/https';
import { listen } from '../../dev/stack/listen';
import type { Agent } from '../../domain/agent';

/** Runs a callable's handler in this process, with the claims that the agent's token would hold. */
export async function callAs<Output>(
  agent: Agent | null,
  handler: CallableFunction<unknown, Promise<Output>>,
  data: unknown = {},
): Promise<Output> {
  const auth = agent && {
    uid: agent.authSubject,
    token: { workspaceId: agent.workspaceId, agentId: agent.id, role: agent.role },
  };
  return handler.run({ data, auth: auth ?? undefined } as unknown as CallableRequest);
}

/** Serves an HTTPS function from this process, with `rawBody` as the Functions runtime sets it. */
export function serveFunction(handler: HttpsFunction) {
  const app = express().use(express.raw({ type: '*/*', limit: '32mb' }));
  app.use((request, response) =>
    handler(Object.assign(request, { rawBody: request.body }), response),
  );
  return listen(app);
}
