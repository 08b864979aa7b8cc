import { storageKey } from './host';

/** The web channel's address, which is also where the panel's code came from. */
export const API = new URL('.', import.meta.url).href;

/** What storage would not take, because it is full or blocked, lasts as long as the page. */
const unsaved = new Map<string, unknown>();

export function load<Value>(name: string): Value | undefined {
  try {
    return (
      unsaved.has(name) ? unsaved.get(name) : JSON.parse(localStorage[storageKey(API, name)])
    ) as Value;
  } catch {
    return undefined;
  }
}

/** With no value, it removes the name. */
export function save(name: string, value?: unknown): void {
  const key = storageKey(API, name);
  try {
    if (value) localStorage[key] = JSON.stringify(value);
    else delete localStorage[key];
    unsaved.delete(name);
  } catch {
    unsaved.set(name, value);
  }
}

export function loadAll<Value>(prefix: string): Value[] {
  try {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(storageKey(API, prefix)))
      .map((key) => JSON.parse(localStorage[key]) as Value);
  } catch {
    return [];
  }
}
