import { useEffect, useMemo, useState } from 'react';
import type { Copy } from './savedCopy';
import type { Live } from './useLive';

/** Saves what a listener brings, and stands in for it until the server has answered. */
export function useSaved<Data>(live: Live<Data>, copy: Copy<Data>, id: string | null): Live<Data> {
  const [saved, setSaved] = useState<{ id: string; data: Data | undefined }>();

  useEffect(() => {
    if (id === null) return;
    let wanted = true;
    void copy.read(id).then((data) => wanted && setSaved({ id, data }));
    return () => void (wanted = false);
  }, [copy, id]);

  useEffect(() => {
    if (id === null) return;
    if (live.status === 'denied' || live.data === null) void copy.drop(id);
    else if (live.status === 'ready') copy.save(live.data, { id });
  }, [copy, id, live]);

  const unanswered = live.status === 'loading' || live.status === 'failed';
  const data = unanswered && saved?.id === id ? saved.data : undefined;
  return useMemo(
    () => (data === undefined ? live : { status: 'ready', data, retry: live.retry }),
    [data, live],
  );
}
