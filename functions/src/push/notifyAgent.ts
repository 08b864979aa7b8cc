import * as logger from 'firebase-functions/logger';
import { Agent } from '../../../domain/agent';
import type { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { PUSH_TITLE, type PushBody } from '../../../domain/push';
import { findRecord } from '../shared/records';
import { settings } from '../shared/settings';
import { signedHeaders } from '../shared/signedHeaders';
import { pushTarget } from './pushTarget';

const RELAY_TIMEOUT_MS = 5000;

/** Posts a push to the operator's relay. A relay that is down is logged, and fails nothing. */
export async function notifyAgent(workspaceId: string, message: Message): Promise<void> {
  const url = settings.pushRelayUrl();
  const secret = settings.pushRelaySecret();
  if (!url || !secret) return;
  const agentId = await pushTarget(workspaceId, message);
  if (!agentId) return;
  const agent = (await findRecord(Agent, paths.agent(workspaceId, agentId)))?.data;
  if (!agent?.active || !agent.pushClientId) return;

  const body = JSON.stringify({
    pushClientId: agent.pushClientId,
    title: PUSH_TITLE,
    data: { workspaceId, conversationId: message.conversationId, messageId: message.id },
  } satisfies PushBody);
  try {
    const answer = await fetch(url, {
      method: 'POST',
      headers: signedHeaders(secret, message.id, body),
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    await answer.body?.cancel();
    if (!answer.ok) logger.warn('The push relay refused a push', { status: answer.status });
  } catch (error) {
    logger.warn('The push relay could not be reached', error);
  }
}
