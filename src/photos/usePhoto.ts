import { useEffect, useState } from 'react';
import type { Message } from '../../domain/message';
import { useConnection } from '../sync';
import { cachedPhotoUri, cachePhoto, readQueuedPhoto } from './photoFiles';
import { downloadPhoto } from './transport';

interface Photo {
  uri?: string;
  failed: boolean;
  retry: () => void;
}

async function loadPhoto(id: string, imageUrl: string, signal: AbortSignal): Promise<string> {
  const cached = cachedPhotoUri(id);
  if (cached) return cached;
  // A browser that keeps no files has queued none, and can still show what the server holds.
  const queued = await readQueuedPhoto(id).catch(() => undefined);
  return cachePhoto(id, queued ?? (await downloadPhoto(imageUrl, signal)));
}

/** One message's photo, from this device if it is here. It tries again when the service returns. */
export function usePhoto({ id, imageUrl }: Message): Photo {
  const online = useConnection((connection) => connection.online);
  const [uri, setUri] = useState(() => cachedPhotoUri(id));
  const [failure, setFailure] = useState<{ online: boolean }>();
  if (failure && failure.online !== online) setFailure(undefined);

  useEffect(() => {
    if (uri || failure || !imageUrl) return;
    const request = new AbortController();
    loadPhoto(id, imageUrl, request.signal).then(setUri, () => {
      if (!request.signal.aborted) setFailure({ online });
    });
    return () => request.abort();
  }, [id, imageUrl, uri, failure, online]);

  return { uri, failed: failure !== undefined, retry: () => setFailure(undefined) };
}
