import type { PickedPhoto } from './prepare';

/** Reports the files that are pasted into the window or dropped on it. */
export function onFilesOffered(handler: (photos: PickedPhoto[]) => void): () => void {
  function take(event: Event, data: DataTransfer | null): void {
    const files = [...(data?.files ?? [])];
    if (files.length === 0) return;
    event.preventDefault();
    handler(files.map((file) => ({ uri: URL.createObjectURL(file), mimeType: file.type })));
  }

  function onPaste(event: ClipboardEvent): void {
    // Word and Excel add a picture of the text that was copied, and it is the text that is meant.
    const types = event.clipboardData?.types ?? [];
    const isText = types.includes('text/plain') && types.includes('text/html');
    if (!isText) take(event, event.clipboardData);
  }

  function onDragOver(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }

  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('paste', onPaste, { signal });
  window.addEventListener('dragover', onDragOver, { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  return () => listening.abort();
}
