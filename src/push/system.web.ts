import type { NotificationSystem, Permission } from './NotificationSystem';

// Safari on a phone has no notifications outside an installed page, and Firefox has no badge.
function permission(): Permission {
  const answer = 'Notification' in window ? Notification.permission : 'denied';
  return answer === 'default' ? 'undetermined' : answer;
}

export const system: NotificationSystem = {
  permission: async () => permission(),
  ask: () => Notification.requestPermission().then(permission),
  setBadge: async (count) => navigator.setAppBadge?.(count),
};
