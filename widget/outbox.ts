import { hasToken, request, requestJson, statusOf } from './api';
import { follow } from './feed';
import { state, update, type Entry, type Photo } from './state';
import { save } from './storage';
import { addToOutbox, markSent, removeFromOutbox } from './unsent';

const TEXT_LIMIT_MS = 20_000;

let sending = false;

/** `crypto.randomUUID` is missing on plain HTTP pages. */
function newId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

async function post({ id, text, imageBase64 }: Entry): Promise<void> {
  const limitMs = text ? TEXT_LIMIT_MS : undefined;
  if (!hasToken()) {
    const body = { displayName: state.displayName };
    const { token } = await requestJson<{ token: string }>('visitors', { body, limitMs });
    // Another tab may have got one meanwhile.
    if (!hasToken()) save('token', token);
    void follow();
  }
  await request('messages', { body: { id, text, imageBase64 }, limitMs });
}

function waiting(): Entry[] {
  return state.outbox.filter((entry) => entry.sendState === 'sending');
}

/** Sends all that is unsent, oldest first. The server ignores an id that it has seen. */
export async function flush(): Promise<void> {
  for (const entry of state.outbox) if (entry.sendState !== 'sent') entry.sendState = 'sending';
  update();
  if (sending) return;
  sending = true;
  for (let [entry] = waiting(); entry; [entry] = waiting()) {
    try {
      await post(entry);
      markSent(entry);
      // Restarts the feed, which may be in backoff after the same outage.
      if (state.trouble) void follow();
    } catch (error) {
      const status = statusOf(error);
      // Later messages must not overtake this one, unless the fault lies in the message itself.
      const stopped = status === 400 || status === 413 ? [entry] : waiting();
      for (const each of stopped) each.sendState = status === 429 ? 'tooFast' : 'failed';
    }
    update();
  }
  sending = false;
}

export function send(content: Photo | { text: string }): void {
  const after = Date.parse(state.outbox.at(-1)?.sentAt ?? '') || 0;
  const sentAt = new Date(Math.max(Date.now(), after + 1)).toISOString();
  addToOutbox({ ...content, id: newId(), sender: 'customer', sentAt });
  void flush();
}

export function discard(entry: Entry): void {
  removeFromOutbox(entry);
  update();
}
