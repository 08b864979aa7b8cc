const KEPT_MS = 10_000;

// A live region must be in the page before it changes. The shadow root keeps what it repeats out
// of the page's own text.
const host = document.body.appendChild(document.createElement('div'));
const region = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
host.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
region.setAttribute('aria-live', 'polite');

export function announce(words: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = words;
  setTimeout(() => line.remove(), KEPT_MS);
}
