import type * as v from 'valibot';
import type { Workspace } from '../../domain/workspace';
import { local } from '../stack/local';
import type { Behaviour, Chat, ChatEntry, Platform, Writing } from './api';

export async function askStandIns<Answer>(
  method: string,
  url: string,
  body?: object,
): Promise<Answer> {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`${method} ${url}: ${response.status} ${await response.text()}`);
  return (await response.json()) as Answer;
}

export interface StandInCustomer {
  /** Resolves once Magpie has acknowledged the message. */
  write: (writing: string | v.InferInput<typeof Writing>) => Promise<void>;
  /** With `moreThan`, it waits until the chat has more messages than that. */
  chat: (moreThan?: number) => Promise<Chat>;
  received: () => Promise<ChatEntry[]>;
  behave: (mode: Behaviour['mode'], times?: number) => Promise<void>;
}

export function standInCustomer(
  { code }: Pick<Workspace, 'code'>,
  platform: Platform,
  userId: string,
  playgroundUrl = local.playgroundUrl,
): StandInCustomer {
  const url = `${playgroundUrl}/standins/${platform}/${code}/customers/${encodeURIComponent(userId)}`;
  const chat = (moreThan = -1): Promise<Chat> =>
    askStandIns('GET', `${url}/messages?moreThan=${moreThan}`);
  return {
    write: (writing) =>
      askStandIns(
        'POST',
        `${url}/messages`,
        typeof writing === 'string' ? { text: writing } : writing,
      ),
    chat,
    received: async () => (await chat()).messages.filter(({ from }) => from === 'business'),
    behave: (mode, times) => askStandIns('PUT', `${url}/behaviour`, { mode, times }),
  };
}
