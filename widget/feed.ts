import { FEED_PAGE_SIZE, type ChatFeed, type ChatSettings } from '../domain/webChat';
import { hasToken, requestJson, statusOf } from './api';
import { state, update, type Entry } from './state';
import { removeFromOutbox } from './unsent';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 30_000;
const LONGEST_IDLE_PAUSE_MS = 600_000;

let cursor = 0;
let runs = 0;
let controller: AbortController | undefined;
let typingTimer: number | undefined;

function show({ messages, status, cursor: next }: ChatFeed): void {
  const isAbsent = (entry: Entry): boolean => !messages.some(({ id }) => id === entry.id);
  // The cursor goes back only when the visitor's history has been erased.
  const earlier = next < cursor ? [] : state.messages.filter(isAbsent);
  cursor = next;
  for (const entry of state.outbox) if (!isAbsent(entry)) removeFromOutbox(entry);
  clearTimeout(typingTimer);
  typingTimer = setTimeout(() => update({ typingMs: 0 }), status.typingMs);
  update({
    ...status,
    messages: [...earlier, ...messages],
    trouble: undefined,
  });
}

/**
 * Starts following the chat anew, as the panel and the page now stand: a held request while the
 * panel is open, quick checks that grow rarer while it is closed, and nothing on a hidden page.
 */
export async function follow(): Promise<void> {
  const run = ++runs;
  let pauseMs = FIRST_PAUSE_MS;
  let needsSettings = state.open;
  controller?.abort();
  while (run === runs && !document.hidden) {
    controller = new AbortController();
    const options = { controller };
    try {
      if (needsSettings) {
        update({ ...(await requestJson<ChatSettings>('settings', options)), trouble: undefined });
        needsSettings = false;
      }
      if (!hasToken()) return;
      const query = `after=${cursor}&tag=${state.tag ?? ''}&wait=${state.open ? 1 : 0}`;
      const feed = await requestJson<ChatFeed>(`messages?${query}`, options);
      show(feed);
      if (state.open || feed.messages.length === FEED_PAGE_SIZE) {
        pauseMs = FIRST_PAUSE_MS;
        continue;
      }
    } catch (error) {
      if (run !== runs) return;
      // Without its tag the next request is answered at once, which clears the trouble.
      update({ tag: '', trouble: statusOf(error) === 403 ? 'unavailable' : 'offline' });
    }
    await new Promise((resume) => setTimeout(resume, pauseMs));
    const expectsNews = state.open || state.state !== 'closed';
    pauseMs = Math.min(pauseMs * 1.5, expectsNews ? LONGEST_PAUSE_MS : LONGEST_IDLE_PAUSE_MS);
  }
}
