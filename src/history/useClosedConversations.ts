import { useRef, useState } from 'react';
import * as v from 'valibot';
import { Conversation } from '../../domain/conversation';
import { errorText } from '../i18n';
import {
  defineCopy,
  listenToQuery,
  onCustomerErased,
  readPage,
  stopAll,
  useLive,
  useSaved,
  type Live,
  type Page,
  type QuerySpec,
} from '../sync';
import { toast } from '../ui';
import { withFirstPage, withOlderPage } from './pages';

const savedRows = defineCopy('history', 1, v.array(Conversation));

interface ClosedConversations {
  rows: Live<Conversation[]>;
  /** Missing on the last page. */
  loadOlder?: () => void;
  loadingOlder: boolean;
}

/** A live first page, and older pages on request. `savedAs` keeps the rows for offline use. */
export function useClosedConversations(
  spec: QuerySpec,
  savedAs: string | null,
): ClosedConversations {
  const [hasOlder, setHasOlder] = useState(false);
  const [loadingOlder, setLoadingOlder] = useState(false);
  const fetchOlder = useRef<() => Promise<void>>(null);

  const live = useLive<Conversation[]>(JSON.stringify(spec), ({ onData, onError }) => {
    let shown: Page<Conversation> = { records: [], next: null };
    let stopped = false;

    function show(pages: Page<Conversation>): void {
      if (stopped) return;
      shown = pages;
      setHasOlder(pages.next !== null);
      onData(pages.records);
    }

    fetchOlder.current = async () => {
      const after = shown.next;
      if (!after) return;
      const older = await readPage(Conversation, spec, after);
      show(withOlderPage(shown, after, older));
    };

    return stopAll(
      () => (stopped = true),
      listenToQuery(Conversation, spec, {
        onData: (records, next) => show(withFirstPage(shown, { records, next })),
        onError,
      }),
      onCustomerErased(({ conversationIds }) => {
        const records = shown.records.filter(({ id }) => !conversationIds.includes(id));
        if (records.length < shown.records.length) show({ ...shown, records });
      }),
    );
  });

  async function loadOlder(): Promise<void> {
    if (loadingOlder) return;
    setLoadingOlder(true);
    await fetchOlder
      .current?.()
      .catch((error: unknown) => toast(errorText(error), { tone: 'bad' }));
    setLoadingOlder(false);
  }

  return {
    rows: useSaved(live, savedRows, savedAs),
    loadOlder: live.status === 'ready' && hasOlder ? loadOlder : undefined,
    loadingOlder,
  };
}
