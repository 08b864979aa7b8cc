import * as v from 'valibot';
import { Conversation } from '../../domain/conversation';
import { oldestFirst, unreadThenLatest } from '../../domain/inboxOrder';
import { paths } from '../../domain/paths';
import {
  currentSession,
  defineCopy,
  forgetConversation,
  listenToQuery,
  onSessionChange,
  readRecord,
  savedAmong,
  stopAll,
  type QuerySpec,
  type Session,
  type Stop,
} from '../sync';
import { announceArrival } from './arrivals';
import { arrivalsBetween, departuresBetween } from './changes';
import { inboxQueries } from './queries';
import { LISTS, useInbox, type ListName } from './store';

/** The top of a long list is enough offline, and leaves room for threads. */
const SAVED_ROWS = 200;

const savedLists = defineCopy('inbox', 1, v.array(Conversation));

/** A conversation that left a list may only have closed. One that went to a colleague is theirs. */
async function forgetMoved(conversationIds: string[]): Promise<void> {
  const { workspaceId } = currentSession();
  for (const id of await savedAmong(conversationIds)) {
    const path = paths.conversation(workspaceId, id);
    const readable = await readRecord(Conversation, path).catch(() => null);
    if (!readable) await forgetConversation(id);
  }
}

function followList(name: ListName, spec: QuerySpec | null): Stop {
  const saved = savedLists.read(name);
  let live: Conversation[] | undefined;
  let stopped = false;

  async function noteDepartures(before: typeof live, after: Conversation[]): Promise<void> {
    const departed = departuresBetween(before ?? (await saved) ?? [], after);
    if (departed.length > 0) await forgetMoved(departed);
  }

  function onData(found: Conversation[]): void {
    const before = live;
    live = found.sort(name === 'waiting' ? oldestFirst : unreadThenLatest);
    useInbox.setState({ [name]: live });
    savedLists.save(live.slice(0, SAVED_ROWS), { id: name, keep: true });

    if (name === 'mine' && before) arrivalsBetween(before, live).forEach(announceArrival);
    void noteDepartures(before, live);
  }

  if (!spec) {
    onData([]);
    return stopAll();
  }

  void saved.then((rows) => rows && !live && !stopped && useInbox.setState({ [name]: rows }));
  return stopAll(
    () => (stopped = true),
    listenToQuery(Conversation, spec, { onData, onError: (error) => useInbox.setState({ error }) }),
  );
}

function followLists(session: Session): Stop {
  const queries = inboxQueries(session);
  return stopAll(...LISTS.map((name) => followList(name, queries[name])));
}

/** Draws the saved lists at once, then keeps them live and saved. */
export function followInbox(session: Session): Stop {
  let stopLists = followLists(session);

  return stopAll(
    onSessionChange((now, before) => {
      if (now.isSupervisor === before.isSupervisor) return;
      stopLists();
      useInbox.setState({ error: undefined });
      stopLists = followLists(now);
    }),
    () => stopLists(),
    () => useInbox.setState({}, true),
  );
}
