import type { VNode } from 'preact';
import { useRef } from 'preact/hooks';

export type Content = { text: string } | { imageBase64: string };

/** `onSend` says whether the message went. */
export function PhoneComposer({
  onSend,
}: {
  onSend: (content: Content) => Promise<boolean>;
}): VNode {
  const field = useRef<HTMLInputElement>(null);
  const picker = useRef<HTMLInputElement>(null);

  async function sendText(event: Event): Promise<void> {
    event.preventDefault();
    const input = field.current;
    const text = input?.value.trim();
    if (!input || !text) return;
    input.value = '';
    if (!(await onSend({ text }))) input.value ||= text;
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
      <input ref={field} aria-label="Message" placeholder="Message" autocomplete="off" />
      <button type="submit">Send</button>
    </form>
  );
}
