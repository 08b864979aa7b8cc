import * as v from 'valibot';
import { create } from 'zustand';
import { Message } from '../../domain/message';
import { defineCopy, listenToQuery, type Stop } from '../sync';
import { pageQuery } from './pages';
import { notYetListed } from './timeline';

const SavedThread = v.object({
  /** The newest page, oldest first. */
  messages: v.array(Message),
  /** Replies that the server has confirmed and the listener has yet to bring. */
  landed: v.array(Message),
});
type SavedThread = v.InferOutput<typeof SavedThread>;

export interface Recent {
  thread?: SavedThread;
  /** False while the messages are the saved copy's. */
  live: boolean;
  error?: Error;
}

interface Holding {
  holders: Set<{ keep: boolean }>;
  stop: Stop;
}

const NOTHING_YET: Recent = { live: false };

const savedThreads = defineCopy('thread', 1, SavedThread);
const holdings = new Map<string, Holding>();

/** Only the threads that something holds are in memory: those in Mine, and the open one. */
export const useRecents = create<ReadonlyMap<string, Recent>>(() => new Map());

export function useRecent(conversationId: string): Recent {
  return useRecents((recents) => recents.get(conversationId) ?? NOTHING_YET);
}

function recentOf(id: string): Recent {
  return useRecents.getState().get(id) ?? NOTHING_YET;
}

function show(id: string, recent?: Recent): void {
  const recents = new Map(useRecents.getState());
  if (recent && holdings.has(id)) recents.set(id, recent);
  else recents.delete(id);
  useRecents.setState(recents, true);
}

function showAndSave(id: string, thread: SavedThread, live: boolean): void {
  const keep = [...(holdings.get(id)?.holders ?? [])].some((holder) => holder.keep);
  show(id, { thread, live });
  savedThreads.save(thread, { id, keep });
}

function follow(id: string): Stop {
  show(id, { ...recentOf(id), error: undefined });
  void savedThreads.read(id).then((thread) => {
    if (thread && !recentOf(id).thread) show(id, { ...recentOf(id), thread });
  });

  return listenToQuery(Message, pageQuery(id, 'older'), {
    onData(newestFirst) {
      const messages = [...newestFirst].reverse();
      const landed = notYetListed(recentOf(id).thread?.landed ?? [], messages);
      showAndSave(id, { messages, landed }, true);
    },
    onError(error, denied) {
      if (denied) void savedThreads.drop(id);
      show(id, { thread: denied ? undefined : recentOf(id).thread, live: false, error });
    },
  });
}

/** Keeps a thread's newest page live and saved, with one listener however many hold it. */
export function holdThread(id: string, { keep = false } = {}): Stop {
  const holder = { keep };
  const holding = holdings.get(id) ?? { holders: new Set(), stop: () => undefined };
  holdings.set(id, holding);
  holding.holders.add(holder);
  // A thread that moved away and came back has a listener that the move ended.
  if (holding.holders.size === 1 || recentOf(id).error) {
    holding.stop();
    holding.stop = follow(id);
  }

  return () => {
    holding.holders.delete(holder);
    if (holding.holders.size > 0) return;
    holding.stop();
    holdings.delete(id);
    show(id);
  };
}

/** Keeps a reply on screen between leaving the outbox and arriving from the server. */
export function noteLanded(message: Message): void {
  const { thread, live } = recentOf(message.conversationId);
  if (!thread) return;
  const others = thread.landed.filter(({ id }) => id !== message.id);
  const landed = notYetListed([...others, message], thread.messages);
  showAndSave(message.conversationId, { ...thread, landed }, live);
}
