import { Fragment, type VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { hasToken } from './api';
import { Bubble } from './Bubble';
import { RatingCard } from './RatingCard';
import { state } from './state';
import { locale, text } from './texts';
import { timeHeading } from './timeHeading';

export function Thread(): VNode {
  const { greeting, queuePlace, outbox } = state;
  const entries = [...state.messages, ...outbox];
  const loading = !state.trouble && (greeting === undefined || (hasToken() && !state.state));
  const scroller = useRef<HTMLDivElement>(null);

  // The scroller runs bottom to top, so it stays with the newest message unless scrolled away.
  const justWritten = outbox.at(-1);
  useLayoutEffect(() => {
    if (justWritten) scroller.current?.scrollTo(0, 0);
  }, [justWritten]);

  return (
    <div class="thread" role="log" tabIndex={0} ref={scroller}>
      <div>
        {loading && entries.length === 0 ? (
          <p class="note">{text.loading}</p>
        ) : (
          <div class="theirs">
            <p class="bubble">{greeting || text.greeting}</p>
          </div>
        )}
        {entries.map((entry, index) => {
          const heading = timeHeading(entry.sentAt, entries[index - 1]?.sentAt, locale);
          return (
            <Fragment key={entry.id}>
              {heading && <p class="note">{heading}</p>}
              <Bubble entry={entry} isLast={entry === entries.at(-1)} />
            </Fragment>
          );
        })}
        {Boolean(state.typingMs) && (
          <div class="theirs">
            <p class="bubble" role="img" aria-label={text.typing}>
              <i />
              <i />
              <i />
            </p>
          </div>
        )}
        {queuePlace && (
          <p class="note pill">{queuePlace > 1 ? text.place(queuePlace) : text.next}</p>
        )}
        {state.state === 'closed' && (
          <>
            <p class="note">{text.closed}</p>
            <RatingCard />
          </>
        )}
      </div>
    </div>
  );
}
