import type { VNode } from 'preact';
import { Composer } from './Composer';
import { Icon, IconButton, ICONS } from './icons';
import { state } from './state';
import { text } from './texts';
import { Thread } from './Thread';

export function Panel({ onClose }: { onClose: () => void }): VNode {
  const { title, trouble } = state;
  const idle = state.away ? text.away : text.invite;
  return (
    <>
      <div class="header filled">
        <Icon path={ICONS.headset} />
        <div hidden={title === undefined && !trouble}>
          <h2 id="title">{title || text.title}</h2>
          <p role="status">{state.state === 'active' ? text.active : idle}</p>
        </div>
        <IconButton icon={ICONS.minimize} label={text.minimize} onClick={onClose} />
      </div>
      {trouble && (
        <p class="trouble" role="alert">
          {text[trouble]}
        </p>
      )}
      <Thread />
      <Composer />
    </>
  );
}
