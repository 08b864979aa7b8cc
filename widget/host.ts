/** What the loader hands to the panel. */
export interface Host {
  root: ShadowRoot;
  launcher: HTMLButtonElement;
  chinese: boolean;
  displayName: string | undefined;
}

/** `api` is the web channel's address, so two workspaces on one site keep apart. */
export function storageKey(api: string, name: string): string {
  return `magpie:${api}${name}`;
}

/** An adopted sheet, unlike a style element, passes a strict Content Security Policy. */
export function addStyles(root: ShadowRoot, styles: string): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(styles);
  root.adoptedStyleSheets.push(sheet);
}
