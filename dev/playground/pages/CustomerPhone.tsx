import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { Behaviour, Chat, ChatEntry, Platform } from '../../standins/api';
import { PhoneComposer, type Content } from './PhoneComposer';
import { tell, usePolled } from './requests';

export interface PhoneOwner {
  channel: Platform;
  title: string;
  subtitle: string;
  userId: string;
  displayName?: string;
  /** A first message to send with one tap. */
  starter: string;
}

const BEHAVIOURS: Record<Behaviour['mode'], string> = {
  normal: 'takes replies',
  refuse: 'refuses replies',
  busy: 'is overloaded',
  stall: 'does not answer',
  drop: 'hangs up',
};

function ChatLine({ from, kind, text, imageUrl }: ChatEntry): VNode {
  if (kind === 'closed') return <p class="aside">The conversation was closed</p>;
  return imageUrl ? <img class={from} src={imageUrl} alt="Photo" /> : <p class={from}>{text}</p>;
}

export function CustomerPhone(props: { owner: PhoneOwner; workspaceCode: string }): VNode {
  const { channel, title, subtitle, userId, displayName, starter } = props.owner;
  const customer = `/standins/${channel}/${encodeURIComponent(props.workspaceCode)}/customers/${userId}`;
  const { answer, failed } = usePolled<Chat>(`${customer}/messages`);
  const [problem, setProblem] = useState('');
  const [pending, setPending] = useState(false);
  const [mode, setMode] = useState('normal');
  const [rated, setRated] = useState(false);
  const lines = answer?.messages ?? [];

  // Also on load, so that the stand-in does what the menu shows. The poll reports a failure.
  useEffect(() => {
    tell('PUT', `${customer}/behaviour`, { mode }).catch(() => {});
  }, [customer, mode]);

  async function post(route: string, body: object): Promise<boolean> {
    setProblem('');
    setPending(true);
    try {
      await tell('POST', `${customer}/${route}`, body);
      return true;
    } catch (error) {
      setProblem(`Not sent. ${(error as Error).message}`);
      return false;
    } finally {
      setPending(false);
    }
  }

  const send = (content: Content): Promise<boolean> =>
    post('messages', { ...content, displayName });
  const alert = failed ? 'This channel’s stand-in is not answering' : problem;

  return (
    <section class={channel} aria-label={title}>
      <div class="phone">
        <header>
          <h2>{title}</h2>
          <small>{subtitle}</small>
        </header>
        <div class="chat" role="log" tabIndex={0}>
          <div>
            {answer && lines.length === 0 && !pending && (
              <>
                <p class="aside">Write below, or start with this:</p>
                <button class="starter" onClick={() => send({ text: starter })}>
                  {starter}
                </button>
              </>
            )}
            {lines.map((line) => (
              <ChatLine key={line.id} {...line} />
            ))}
            {pending && <p class="aside">Sending…</p>}
            {lines.at(-1)?.kind === 'closed' && (
              <div class="aside stars">
                <p>{rated ? 'Thanks for your rating' : 'How did we do?'}</p>
                {!rated &&
                  [1, 2, 3, 4, 5].map((score) => (
                    <button
                      key={score}
                      aria-label={`${score} out of 5`}
                      onClick={async () => setRated(await post('rating', { score }))}
                    >
                      ☆
                    </button>
                  ))}
              </div>
            )}
          </div>
        </div>
        {alert && <p role="alert">{alert}</p>}
        <PhoneComposer onSend={send} />
      </div>
      <label class="behaviour">
        The platform
        <select value={mode} onChange={(event) => setMode(event.currentTarget.value)}>
          {Object.entries(BEHAVIOURS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
