import { v5 } from 'uuid';
import type { Channel } from '../../../domain/fields';
import { normalizeWorkspaceCode } from '../../../domain/workspace';

// Stored ids rest on this value and on the keys below, so neither can change.
const NAMESPACE = '6f1d0c52-8a47-4b0e-9d53-2c7be41a90f6';

/** The same key gives the same UUID, so a repeat lands on the same document. */
export function derivedId(...key: (string | number)[]): string {
  return v5(JSON.stringify(key), NAMESPACE);
}

export function workspaceIdOf(code: string): string {
  return derivedId('workspace', normalizeWorkspaceCode(code));
}

export function customerIdOf(workspaceId: string, channel: Channel, channelUserId: string): string {
  return derivedId('customer', workspaceId, channel, channelUserId);
}

export function inboundMessageIdOf(customerId: string, channelMessageId: string, part = 0): string {
  return derivedId('message', customerId, channelMessageId, part);
}
