export type Permission = 'granted' | 'denied' | 'undetermined';

/** What the operating system, or the browser, does for notifications. No call leaves the device. */
export interface NotificationSystem {
  permission: () => Promise<Permission>;
  ask: () => Promise<Permission>;
  setBadge: (count: number) => Promise<unknown>;
  /** A page can't open its browser's settings. */
  openSettings?: () => void;
}
