import { useEffect, useMemo } from 'react';
import { Conversation } from '../../domain/conversation';
import { Id } from '../../domain/fields';
import { paths } from '../../domain/paths';
import * as v from 'valibot';
import {
  defineCopy,
  reviveListeners,
  useLiveRecord,
  useSaved,
  useSession,
  type Live,
} from '../sync';
import { findListed, useInbox } from './store';

const savedConversations = defineCopy('conversation', 1, v.nullable(Conversation));

/** Null if there is no such conversation, and `denied` while it is with a colleague. */
export function useConversation(id: string): Live<Conversation | null> {
  const workspaceId = useSession((session) => session.workspaceId);
  const wellFormed = v.is(Id, id);
  const live = useLiveRecord(Conversation, wellFormed ? paths.conversation(workspaceId, id) : null);
  const liveOrSaved = useSaved(live, savedConversations, wellFormed ? id : null);
  const listed = useInbox((inbox) => (live.status === 'ready' ? undefined : findListed(inbox, id)));

  // Being refused ends a listener, so the inbox is what tells of a conversation that comes back.
  const returnedAs = live.status === 'denied' ? listed?.version : undefined;
  useEffect(() => {
    if (returnedAs !== undefined) reviveListeners();
  }, [returnedAs]);

  const known = wellFormed ? listed : null;
  return useMemo(
    () => (known === undefined ? liveOrSaved : { status: 'ready', data: known, retry: live.retry }),
    [known, liveOrSaved, live.retry],
  );
}
