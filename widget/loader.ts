import { addStyles, storageKey } from './host';
import type * as PanelModule from './mount';

const { src, dataset } = document.currentScript as HTMLScriptElement;
const api = new URL('.', src).href;
const chinese = /^zh/i.test(dataset.language ?? navigator.language);

const element = document.createElement('magpie-chat');
const root = element.attachShadow({ mode: 'open' });
const launcher = root.appendChild(document.createElement('button'));
element.lang = chinese ? 'zh-CN' : 'en';
launcher.id = 'launcher';
launcher.setAttribute('aria-label', chinese ? '打开在线客服' : 'Open chat');
addStyles(root, `${STYLES}:host>*{--color:${LOOK.color};--on-color:${LOOK.onColor}}`);

let attempts = 0;
let wantsOpen = false;

async function loadPanel(): Promise<void> {
  if (launcher.className) return;
  launcher.className = 'loading';
  delete launcher.dataset.problem;
  try {
    // A browser remembers a failed import, so each attempt has an address of its own.
    const address = `${api}panel.js?v=${PANEL_VERSION}#${attempts++}`;
    const { mount } = (await import(address)) as typeof PanelModule;
    mount({ root, launcher, chinese, displayName: dataset.name }, wantsOpen);
  } catch {
    if (wantsOpen)
      launcher.dataset.problem = chinese ? '无法连接，请重试' : 'No connection. Try again';
  }
  launcher.className = '';
}

function hasWritten(): boolean {
  try {
    return storageKey(api, 'token') in localStorage;
  } catch {
    // The visitor has blocked storage.
    return false;
  }
}

function start(): void {
  if (document.querySelector(element.localName)) return;
  document.body.append(element);
  // A reply may be waiting for them.
  if (hasWritten()) void loadPanel();
}

launcher.onclick = () => {
  wantsOpen = true;
  void loadPanel();
};

if (document.readyState === 'loading') addEventListener('DOMContentLoaded', start);
else start();
