import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';

export type Content = { text: string } | { imageBase64: string };

/** `onSend` says whether the message went. */
export function PhoneComposer({
  onSend,
}: {
  onSend: (content: Content) => Promise<boolean>;
}): VNode {
  const [draft, setDraft] = useState('');
  const picker = useRef<HTMLInputElement>(null);

  async function sendText(event: Event): Promise<void> {
    event.preventDefault();
    const text = draft.trim();
    if (!text) return;
    setDraft('');
    if (!(await onSend({ text }))) setDraft((currentDraft) => currentDraft || text);
  }

  function sendPhoto(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (!file) return;
    const reader = new FileReader();
    reader.onload = () => onSend({ imageBase64: String(reader.result).replace(/^[^,]*,/, '') });
    reader.readAsDataURL(file);
    input.value = '';
  }

  return (
    <form onSubmit={sendText}>
      <button type="button" aria-label="Add a photo" onClick={() => picker.current?.click()}>
        +
      </button>
      <input
        ref={picker}
        type="file"
        accept="image/jpeg,image/png"
        hidden
        onChange={(event) => sendPhoto(event.currentTarget)}
      />
      <input
        value={draft}
        onInput={(event) => setDraft(event.currentTarget.value)}
        aria-label="Message"
        placeholder="Message"
        autocomplete="off"
      />
      <button type="submit">Send</button>
    </form>
  );
}
