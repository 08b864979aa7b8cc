import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { RecordedPush } from '../../push/relay';
import { tell, usePolled } from './requests';

const MOST_SHOWN = 20;

function clock(moment: Date): string {
  return moment.toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

function Push({ id, title, at, reachedDevice }: RecordedPush): VNode {
  const [outcome, setOutcome] = useState(reachedDevice ? 'Tap to open' : 'Reached no device');

  function tap(): void {
    tell('POST', `/push/${encodeURIComponent(id)}/tap`).then(
      () => setOutcome('Opened in the agent app'),
      () => setOutcome('That device has signed out'),
    );
  }

  return (
    <button class="push" disabled={!reachedDevice} onClick={tap}>
      <img src="/logo.png" alt="Magpie" width={36} height={36} />
      <span>
        <b>{title}</b>
        <small>{outcome}</small>
      </span>
      <small>{clock(new Date(at))}</small>
    </button>
  );
}

export function LockScreen({ workspaceId }: { workspaceId: string }): VNode {
  const { answer: pushes = [] } = usePolled<RecordedPush[]>(`/push?workspaceId=${workspaceId}`);
  return (
    <section aria-label="Agents’ pushes">
      <div class="phone locked">
        <h2>Agents’ pushes</h2>
        <time>{clock(new Date())}</time>
        <div role="log">
          {pushes.length === 0 && (
            <p class="aside">
              None yet. Accept a conversation on the agent’s phone, then write again as its
              customer.
            </p>
          )}
          {pushes
            .slice(-MOST_SHOWN)
            .reverse()
            .map((push) => (
              <Push key={push.id} {...push} />
            ))}
        </div>
      </div>
      <p class="behaviour">No push holds a name or any text.</p>
    </section>
  );
}
