import { state, type Entry } from './state';
import { loadAll, save } from './storage';

// A key for each message, so that two tabs cannot overwrite each other's.
const PREFIX = 'unsent/';

export function addToOutbox(entry: Entry): void {
  save(PREFIX + entry.id, entry);
  state.outbox.push(entry);
}

/** `entry` stays in `state.outbox` until the feed returns the stored message. */
export function markSent(entry: Entry): void {
  save(PREFIX + entry.id);
  entry.sendState = 'sent';
}

export function removeFromOutbox(entry: Entry): void {
  save(PREFIX + entry.id);
  state.outbox = state.outbox.filter((other) => other !== entry);
}

export function restoreOutbox(): void {
  state.outbox = loadAll<Entry>(PREFIX).sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}
