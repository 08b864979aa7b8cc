import type { VNode } from 'preact';
import { splitAtLinks } from './links';
import { discard, flush } from './outbox';
import { Picture } from './Picture';
import type { Entry } from './state';
import { text } from './texts';

function withLinks(words: string): (VNode | string)[] {
  return splitAtLinks(words).map((piece, index) =>
    index % 2 ? (
      <a key={index} href={piece} target="_blank" rel="noreferrer">
        {piece}
      </a>
    ) : (
      piece
    ),
  );
}

export function Bubble({ entry, isLast }: { entry: Entry; isLast: boolean }): VNode {
  const { sendState = 'sent' } = entry;
  const side = entry.sender === 'customer' ? 'mine' : 'theirs';
  const failed = sendState === 'failed' || sendState === 'tooFast';
  return (
    <div class={side} role="group" aria-label={text[side]}>
      {entry.text ? <p class="bubble">{withLinks(entry.text)}</p> : <Picture {...entry} />}
      {failed ? (
        <small class="problem">
          {text[sendState]}
          <button onClick={flush}>{text.retry}</button>
          <button onClick={() => discard(entry)}>{text.discard}</button>
        </small>
      ) : (
        side === 'mine' && isLast && <small>{text[sendState]}</small>
      )}
    </div>
  );
}
