export const TABS = ['index', 'history', 'library', 'me'] as const;
export type Tab = (typeof TABS)[number];

/** The first path segments of the screens that are opened from a tab other than the inbox. */
const OPENED_FROM: Partial<Record<Tab, string[]>> = {
  library: ['phrase', 'knowledge', 'import'],
  me: ['team', 'live', 'settings', 'reports', 'tags', 'channels', 'password'],
};

export function sectionOf(routeName = ''): string {
  return routeName.split('/')[0] ?? '';
}

/** The tab to put under or beside a screen that was opened by its URL. */
export function homeTabOf(routeName?: string): Tab {
  return TABS.find((tab) => OPENED_FROM[tab]?.includes(sectionOf(routeName))) ?? 'index';
}
