import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePaneVisible } from '../navigation';
import { queuePhotos } from '../outbox';
import { toast } from '../ui';
import { text } from './i18n';
import { onFilesOffered } from './offeredFiles';
import { releasePhoto } from './photoFiles';
import { MOST_PHOTOS, pickPhotos, type PhotoSource } from './pick';
import { preparePhoto, type PickedPhoto, type ReadyPhoto } from './prepare';

export interface PhotoDraft {
  phase: 'closed' | 'preparing' | 'ready' | 'saving';
  photos: ReadyPhoto[];
  pick: (source: PhotoSource) => void;
  send: () => void;
  cancel: () => void;
}

interface Options {
  conversationId: string;
  takesFiles: boolean;
  onSend: () => void;
}

function releaseAll(photos: { uri: string }[]): void {
  for (const { uri } of photos) releasePhoto(uri);
}

/** One at a time, since each is held in memory at its full size. Says what it leaves out. */
async function prepareAll(picked: PickedPhoto[]): Promise<ReadyPhoto[]> {
  if (picked.length > MOST_PHOTOS) toast(text('tooMany', { most: MOST_PHOTOS }), { tone: 'warn' });
  releaseAll(picked.slice(MOST_PHOTOS));

  const photos: ReadyPhoto[] = [];
  for (const source of picked.slice(0, MOST_PHOTOS)) {
    const photo = await preparePhoto(source);
    if (typeof photo === 'string') toast(text(photo), { tone: 'bad' });
    else photos.push(photo);
  }
  return photos;
}

/** Photos on their way from the picker, through the preview, to the outbox. */
export function usePhotoDraft({ conversationId, takesFiles, onSend }: Options): PhotoDraft {
  const [phase, setPhase] = useState<PhotoDraft['phase']>('closed');
  const [photos, setPhotos] = useState<ReadyPhoto[]>([]);
  const wanted = useRef<PickedPhoto[]>(undefined);
  useEffect(() => () => releaseAll(photos), [photos]);

  async function preview(picked: PickedPhoto[]): Promise<void> {
    if (picked.length === 0) return;
    wanted.current = picked;
    setPhotos([]);
    setPhase('preparing');
    const ready = await prepareAll(picked);
    if (wanted.current !== picked) return releaseAll(ready);
    setPhotos(ready);
    setPhase(ready.length > 0 ? 'ready' : 'closed');
  }

  function cancel(): void {
    wanted.current = undefined;
    setPhase('closed');
  }

  async function send(): Promise<void> {
    setPhase('saving');
    try {
      await queuePhotos(conversationId, photos);
      cancel();
      onSend();
    } catch {
      toast(text('storageFull'), { tone: 'bad' });
      setPhase('ready');
    }
  }

  const listens = usePaneVisible() && takesFiles;
  const onOffered = useEffectEvent(preview);
  useEffect(() => (listens ? onFilesOffered((picked) => onOffered(picked)) : undefined), [listens]);

  return { phase, photos, send, cancel, pick: (source) => pickPhotos(source).then(preview) };
}
