import type { Page } from '@playwright/test';
import { customerWrites } from '../support/customer';
import { test as base, expect } from '../support/fixtures';
import { openTab, row, setForeground } from '../support/inbox';
import { ThreadPage } from '../support/ThreadPage';

const test = base.extend<{ inboxPage: Page }>({
  inboxPage: async ({ team, conversation, desktop }, provide) => {
    const page = await desktop(team.alice);
    await expect(row(page, conversation.customerName)).toBeVisible();
    await provide(page);
  },
});

/** Replaces `Notification`, which headless Chromium denies. Returns the instances created. */
function stubNotifications(page: Page) {
  return page.evaluateHandle(() => {
    const notifications: (EventTarget & { title: string; body?: string })[] = [];
    class NotificationStub extends EventTarget {
      static get permission() {
        return 'granted';
      }
      constructor(title: string, options: NotificationOptions) {
        super();
        notifications.push(Object.assign(this, { title }, options));
      }
      close() {}
    }
    Object.assign(window, { Notification: NotificationStub });
    return notifications;
  });
}

function spyOnSound(page: Page) {
  return page.evaluateHandle(() => {
    const sound = { hasPlayed: false };
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (when) {
      sound.hasPlayed = true;
      start.call(this, when);
    };
    return sound;
  });
}

test('a hidden tab shows "New message", which opens the thread', async ({ team, inboxPage }) => {
  const notifications = await stubNotifications(inboxPage);
  await setForeground(inboxPage, false);

  await customerWrites(team.workspace, 'Lin', '12 Mill Lane');

  await expect
    .poll(() => notifications.evaluate((all) => all.map(({ title, body }) => ({ title, body }))))
    .toEqual([{ title: 'New message' }]);
  await notifications.evaluate(([first]) => first.dispatchEvent(new Event('click')));
  await expect(new ThreadPage(inboxPage).getMessage('12 Mill Lane')).toBeVisible();
});

test('a new message plays a sound unless it is muted', async ({ team, inboxPage }) => {
  const sound = await spyOnSound(inboxPage);
  const soundSwitch = inboxPage.getByRole('switch', { name: 'Message sound' });
  await openTab(inboxPage, 'Me');

  await soundSwitch.uncheck();
  await customerWrites(team.workspace, 'Lin', 'Hello?');
  await expect(inboxPage).toHaveTitle('(2) Magpie');
  expect(await sound.jsonValue()).toEqual({ hasPlayed: false });

  await soundSwitch.check();
  await customerWrites(team.workspace, 'Lin', 'Are you there?');
  await expect.poll(() => sound.jsonValue()).toEqual({ hasPlayed: true });
});
