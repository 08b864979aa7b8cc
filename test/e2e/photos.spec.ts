import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Conversation } from '../../domain/conversation';
import { LIMITS } from '../../domain/limits';
import { readImage } from '../../functions/src/images/store';
import { getReplies } from '../support/conversations';
import { customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { storedText } from '../support/inbox';
import { noisePicture } from '../support/pictures';
import { openThread } from '../support/ThreadPage';

function dispatchFileEvent(
  page: Page,
  eventType: 'paste' | 'drop',
  mimeType: string,
  file: Buffer,
) {
  return page.evaluate(
    ({ eventType, mimeType, bytes }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'file', { type: mimeType }));
      window.dispatchEvent(
        eventType === 'paste'
          ? new ClipboardEvent('paste', { clipboardData: dataTransfer })
          : new DragEvent('drop', { dataTransfer }),
      );
    },
    { eventType, mimeType, bytes: [...file] },
  );
}

async function readSentPhotoMetadata(conversation: Conversation) {
  await expect.poll(() => getReplies(conversation)).toHaveLength(1);
  const [{ id: messageId, conversationId }] = await getReplies(conversation);
  const { workspaceId } = conversation;
  const { bytes } = await readImage({ workspaceId, conversationId, messageId });
  return sharp(bytes).metadata();
}

test('a 7 MB photo is stored resized, upright and without EXIF', async ({
  conversation,
  thread,
}) => {
  const photo = await noisePicture(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(7 * 1024 * 1024);

  await thread.sendPhoto('image/jpeg', photo);

  const metadata = await readSentPhotoMetadata(conversation);
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  expect(metadata.size).toBeLessThan(LIMITS.imageBytes);
});

test('a corrupt image is rejected with a message', async ({ thread }) => {
  await expect(thread.input).toBeFocused();
  await dispatchFileEvent(thread.page, 'drop', 'image/png', Buffer.from('not a picture'));
  await expect(thread.page.getByRole('alert')).toHaveText(/damaged or is not a photo/);
});

test('a PNG pasted during an outage is sent unchanged after a restart', async ({
  team,
  conversation,
  desktop,
  faultProxy,
}) => {
  const page = await desktop(team.alice, { proxy: { server: faultProxy.url } });
  const thread = await openThread(page, 'Lin');
  await expect.poll(() => storedText(page)).toContain('/thread/');
  faultProxy.inject('drop');
  const png = await noisePicture(120, 80).ensureAlpha(0.5).png().toBuffer();
  await dispatchFileEvent(page, 'paste', 'image/png', png);
  await thread.getButton('Send photo').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(thread.getButton('Open photo')).toBeVisible();
  faultProxy.heal();

  const metadata = await readSentPhotoMetadata(conversation);
  expect(metadata).toMatchObject({ format: 'png', width: 120, hasAlpha: true });
});

test('the photo viewer zooms', async ({ team, thread }) => {
  const bytes = await noisePicture(400, 300).png().toBuffer();
  await customerWrites(team.workspace, 'Lin', '', { content: { kind: 'image', bytes } });
  await thread.getButton('Open photo').click();
  const photo = thread.page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  const getWidth = async () => (await photo.boundingBox()).width;
  const initialWidth = await getWidth();

  await thread.getButton('Zoom in').click();

  await expect.poll(getWidth).toBeGreaterThan(initialWidth * 1.5);
});
