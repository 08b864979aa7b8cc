import { render } from 'preact';
import { follow } from './feed';
import { addStyles, storageKey, type Host } from './host';
import { flush } from './outbox';
import { Panel } from './Panel';
import { onUpdate, state, update } from './state';
import { API, load, save } from './storage';
import { speakChinese, text } from './texts';
import { restoreOutbox } from './unsent';

/** On such a screen the panel fills the window, and so takes the page's focus too. */
const SMALL_SCREEN = '(max-width:520px),(max-height:520px)';

function drawLauncher(launcher: HTMLElement): void {
  const lastReply = state.messages.findLast(({ sender }) => sender !== 'customer')?.id;
  if (lastReply && state.open && !document.hidden) save('read', lastReply);
  const unread = lastReply && lastReply !== load('read');
  const look = state.open ? 'close' : unread ? 'openUnread' : 'open';
  launcher.setAttribute('data-look', look);
  launcher.setAttribute('aria-label', text[look]);
}

/** An on-screen keyboard shrinks only the visual viewport, not the layout viewport. */
function trackVisualViewport({ style }: HTMLElement, viewport: VisualViewport): void {
  const updateBounds = (): void => {
    style.setProperty('--top', `${viewport.scale > 1 ? 0 : viewport.offsetTop}px`);
    style.setProperty('--height', `${viewport.height * Math.max(1, viewport.scale)}px`);
  };
  viewport.addEventListener('resize', updateBounds);
  viewport.addEventListener('scroll', updateBounds);
  updateBounds();
}

/** Takes the launcher over from the loader. */
export function mount({ root, launcher, chinese, displayName }: Host, open: boolean): void {
  const dialog = root.appendChild(document.createElement('dialog'));
  const close = (): void => dialog.close();

  function setOpen(open: boolean): void {
    update({ open });
    if (open) dialog[matchMedia(SMALL_SCREEN).matches ? 'showModal' : 'show']();
    void follow();
  }

  if (chinese) speakChinese();
  addStyles(root, STYLES);
  if (visualViewport) trackVisualViewport(dialog, visualViewport);
  dialog.setAttribute('aria-labelledby', 'title');
  dialog.onclose = () => setOpen(dialog.open);
  dialog.onkeydown = (event) => {
    // The page sees only the host element, and would take typing for its own shortcuts.
    event.stopPropagation();
    if (event.key === 'Escape' && !event.isComposing) close();
  };
  launcher.onclick = () => (dialog.open ? close() : setOpen(true));

  onUpdate(() => {
    drawLauncher(launcher);
    if (state.open) render(<Panel onClose={close} />, dialog);
  });
  addEventListener('visibilitychange', follow);
  addEventListener('online', follow);
  addEventListener('online', flush);
  // The visitor may write their first message in another tab.
  addEventListener('storage', ({ key }) => key === storageKey(API, 'token') && follow());

  state.displayName = displayName;
  restoreOutbox();
  void flush();
  setOpen(open);
}
