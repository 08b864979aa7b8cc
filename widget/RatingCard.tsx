import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { LIMITS } from '../domain/limits';
import { request } from './api';
import { Icon, ICONS } from './icons';
import { state, update } from './state';
import { load, save } from './storage';
import { text } from './texts';

export function RatingCard(): VNode | null {
  const { conversationId, canRate } = state;
  const [score, setScore] = useState(0);
  const [comment, setComment] = useState('');
  const [sendState, setSendState] = useState<'sending' | 'sent' | 'failed'>();

  function submit(): void {
    setSendState('sending');
    request('rating', { body: { conversationId, score, comment } }).then(
      () => setSendState('sent'),
      () => setSendState('failed'),
    );
  }

  function skip(): void {
    save('unrated', conversationId);
    update();
  }

  if (sendState === 'sent') return <p class="note pill">{text.thanks}</p>;
  if (!canRate || load('unrated') === conversationId) return null;
  return (
    <div class="rating">
      <b>{text.rate}</b>
      <div role="radiogroup" aria-label={text.rate}>
        {[1, 2, 3, 4, 5].map((stars) => (
          <label key={stars} class={stars <= score ? 'star lit' : 'star'}>
            <input
              type="radio"
              name="score"
              aria-label={text.stars(stars)}
              onClick={() => setScore(stars)}
            />
            <Icon path={ICONS.star} />
          </label>
        ))}
      </div>
      {score > 0 && (
        <textarea
          aria-label={text.comment}
          placeholder={text.comment}
          maxLength={LIMITS.ratingComment}
          onInput={(event) => setComment(event.currentTarget.value)}
        />
      )}
      {sendState === 'failed' && <small class="problem">{text.failed}</small>}
      <div>
        <button onClick={skip}>{text.skip}</button>
        {score > 0 && (
          <button class="filled" disabled={sendState === 'sending'} onClick={submit}>
            {text.submit}
          </button>
        )}
      </div>
    </div>
  );
}
