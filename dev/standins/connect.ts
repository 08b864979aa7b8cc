import { randomBytes } from 'node:crypto';
import type * as v from 'valibot';
import { Conversation } from '../../domain/conversation';
import { Customer } from '../../domain/customer';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { storeChannel } from '../../functions/src/channels/storeChannel';
import { db } from '../../functions/src/shared/firebase';
import { findRecord, queryRecords } from '../../functions/src/shared/records';
import { local } from '../stack/local';
import type { Credentials, Registration, Standing } from './api';
import { askStandIns } from './client';

interface Connection {
  workspace: Pick<Workspace, 'id' | 'code'>;
  credentials?: Credentials;
  ingestUrl?: string;
  playgroundUrl?: string;
}

interface Connected {
  credentials: Credentials;
  changeStanding: (standing: v.InferInput<typeof Standing>) => Promise<void>;
}

function randomCredentials(): Credentials {
  const hex = (length: number): string => randomBytes(length).toString('hex').slice(0, length);
  return {
    wechat: { appId: `wx${hex(16)}`, appSecret: hex(32), token: hex(32), encodingAesKey: hex(43) },
    qq: { appId: hex(12), appSecret: hex(28) },
    app: { secret: `whsec_${randomBytes(32).toString('base64')}` },
  };
}

/** The last message of each stored customer, who could otherwise not be answered. */
async function earlierMessages(workspaceId: string): Promise<Registration['earlier']> {
  const customers = await queryRecords(Customer, db.collection(paths.customers(workspaceId)));
  const found = await Promise.all(
    customers.map(
      async ({ data: { channel: platform, channelUserId: userId, latestConversationId } }) => {
        if (platform !== 'wechat' && platform !== 'qq') return [];
        const latest = await findRecord(
          Conversation,
          paths.conversation(workspaceId, latestConversationId),
        );
        if (!latest) return [];
        const {
          lastChannelMessageId: id,
          lastCustomerMessageAt: at,
          repliesUsed: replies,
        } = latest.data;
        return [{ platform, userId, id, at, replies }];
      },
    ),
  );
  return found.flat();
}

/** Sets a workspace's WeChat, QQ and app channels up on both sides. It is safe to repeat. */
export async function connectStandIns({
  workspace: { id, code },
  credentials = randomCredentials(),
  ingestUrl = `${local.functionsUrl}/ingest`,
  playgroundUrl = local.playgroundUrl,
}: Connection): Promise<Connected> {
  const { wechat, qq, app } = credentials;
  const business = `${playgroundUrl}/standins/businesses/${code}`;
  const callbackUrl = `${playgroundUrl}/business/${code}/callback`;
  const earlier = await earlierMessages(id);
  await Promise.all([
    askStandIns('PUT', business, {
      credentials,
      ingestUrl,
      playgroundUrl,
      earlier,
    } satisfies Registration),
    storeChannel(id, {
      channel: 'wechat',
      enabled: true,
      settings: { appId: wechat.appId },
      secrets: wechat,
    }),
    storeChannel(id, { channel: 'qq', enabled: true, settings: { appId: qq.appId }, secrets: qq }),
    storeChannel(id, { channel: 'app', enabled: true, settings: { callbackUrl }, secrets: app }),
  ]);
  return { credentials, changeStanding: (standing) => askStandIns('PATCH', business, standing) };
}
