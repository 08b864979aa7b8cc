import { Fragment, type VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { PlaygroundFacts } from '../facts';

function Copyable({ value }: { value: string }): VNode {
  const [label, setLabel] = useState('Copy');

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value);
      setLabel('Copied');
    } catch {
      // A page opened over the local network has no clipboard.
      setLabel('Select it to copy');
    }
  }

  return (
    <button class="copy" onClick={copy} onBlur={() => setLabel('Copy')}>
      <code>{value}</code>
      <span aria-live="polite">{label}</span>
    </button>
  );
}

export function Logins({ workspaceCode, logins }: PlaygroundFacts): VNode {
  return (
    <section class="logins">
      <h2>Demo logins</h2>
      <h3>Workspace code</h3>
      <Copyable value={workspaceCode} />
      {logins.map(({ displayName, email, password, role }) => (
        <Fragment key={email}>
          <h3>
            {displayName}, {role}
          </h3>
          <Copyable value={email} />
          <Copyable value={password} />
        </Fragment>
      ))}
    </section>
  );
}
