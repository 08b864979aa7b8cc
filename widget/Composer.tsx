import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { LIMITS } from '../domain/limits';
import { countCharacters } from '../domain/text';
import { typingSignaller } from '../domain/typing';
import { request } from './api';
import { IconButton, ICONS } from './icons';
import { send } from './outbox';
import { dataUrlOf, preparePhoto } from './photo';
import { state, type Photo } from './state';
import { load, save } from './storage';
import { text } from './texts';

// Safari ends a composition before the Enter that confirms it, and marks that key with this code.
const COMPOSING_KEY_CODE = 229;

// A lost signal is not worth the visitor's attention.
const signalTyping = typingSignaller(() => void request('typing', { body: {} }).catch(() => {}));

export function Composer(): VNode {
  const [draft, setDraft] = useState(() => load<string>('draft') ?? '');
  const [photo, setPhoto] = useState<Photo>();
  const [badPhoto, setBadPhoto] = useState(false);
  const field = useRef<HTMLTextAreaElement>(null);
  const picker = useRef<HTMLInputElement>(null);
  const words = draft.trim();
  const tooLong = countCharacters(words) > LIMITS.inboundText;

  function write(value: string): void {
    setDraft(value);
    setBadPhoto(false);
    save('draft', value);
    if (value && state.state === 'active') signalTyping();
  }

  function submit(): void {
    if (tooLong) return;
    if (photo) send(photo);
    if (words) send({ text: words });
    setPhoto(undefined);
    write('');
    field.current?.focus();
  }

  function sendOnEnter(event: KeyboardEvent): void {
    const composing = event.isComposing || event.keyCode === COMPOSING_KEY_CODE;
    if (event.key !== 'Enter' || event.shiftKey || composing) return;
    event.preventDefault();
    submit();
  }

  function attach(event: Event, source: { files: FileList | null } | null): void {
    const file = source?.files?.[0];
    if (!file) return;
    event.preventDefault();
    setBadPhoto(false);
    preparePhoto(file).then(setPhoto, () => setBadPhoto(true));
    field.current?.focus();
  }

  return (
    <div
      class="composer"
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => attach(event, event.dataTransfer)}
    >
      {(tooLong || badPhoto) && (
        <small class="problem" role="alert">
          {tooLong ? text.tooLong : text.badPhoto}
        </small>
      )}
      {photo && (
        <div>
          <img src={dataUrlOf(photo.imageBase64)} alt={text.photo} />
          <IconButton
            icon={ICONS.discard}
            label={text.discard}
            onClick={() => setPhoto(undefined)}
          />
        </div>
      )}
      <div class="field">
        <div class="autosize" data-text={draft}>
          <textarea
            ref={field}
            rows={1}
            autofocus
            enterkeyhint="send"
            aria-label={text.message}
            placeholder={text.message}
            value={draft}
            onInput={(event) => write(event.currentTarget.value)}
            onKeyDown={sendOnEnter}
            onPaste={(event) => {
              // Office puts a picture of the copied text beside the text itself.
              if (!event.clipboardData?.getData('text/rtf')) attach(event, event.clipboardData);
            }}
          />
        </div>
        <input
          ref={picker}
          type="file"
          accept="image/*"
          hidden
          onChange={(event) => {
            attach(event, event.currentTarget);
            event.currentTarget.value = '';
          }}
        />
        <IconButton
          icon={ICONS.attach}
          label={text.attach}
          onClick={() => picker.current?.click()}
        />
        <IconButton
          icon={ICONS.send}
          label={text.send}
          filled
          disabled={tooLong || !(words || photo)}
          onClick={submit}
        />
      </div>
    </div>
  );
}
