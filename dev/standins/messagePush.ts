import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { Credentials, Platform } from './api';
import { appPush, qqPush, unixSeconds, wechatPush, wechatXml, type Push } from './pushes';
import { imageType } from './world';

interface CustomerMessage {
  userId: string;
  text: string;
  displayName?: string;
  image?: { id: string; url: string; bytes: Buffer };
}

type Build = (credentials: Credentials, message: CustomerMessage) => { id: string; push: Push };

/** A customer's message as each platform pushes it, with the platform's id for it. */
export const messagePush: Record<Platform, Build> = {
  wechat({ wechat }, { userId, text, image }) {
    // Above 2^53, as the real ones are.
    const id = `24086${randomInt(10 ** 11, 10 ** 12)}`;
    const xml = wechatXml({
      ToUserName: 'gh_standin',
      FromUserName: userId,
      CreateTime: unixSeconds(),
      ...(image
        ? { MsgType: 'image', PicUrl: image.url, MediaId: image.id }
        : { MsgType: 'text', Content: text }),
      MsgId: id,
    });
    return { id, push: wechatPush(wechat, xml) };
  },

  qq({ qq }, { userId, text, displayName = '', image }) {
    const id = `ROBOT1.0_${randomBytes(48).toString('base64url')}!`;
    const attachments = image && [
      {
        url: image.url,
        filename: image.id,
        size: image.bytes.length,
        content_type: `image/${imageType(image.bytes) ?? 'jpeg'}`,
      },
    ];
    const author = { user_openid: userId, username: displayName };
    const d = { id, author, content: text, attachments, message_type: 0, timestamp: new Date() };
    const t = 'C2C_MESSAGE_CREATE';
    return { id, push: qqPush(qq, JSON.stringify({ op: 0, id: `${t}:${randomUUID()}`, t, d })) };
  },

  app({ app }, { userId, text, displayName, image }) {
    const content = image ? { imageBase64: image.bytes.toString('base64') } : { text };
    const push = appPush(app, JSON.stringify({ userId, displayName, ...content }));
    return { id: String(push.headers['webhook-id']), push };
  },
};
