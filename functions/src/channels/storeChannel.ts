import * as v from 'valibot';
import { CHANNEL_SECRETS, type ChannelSetup } from '../../../domain/channels';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { judgeUrl } from '../outbound/addresses';
import { db } from '../shared/firebase';
import { settings as operator } from '../shared/settings';

/** Saves a channel's settings. A secret that is left out keeps its stored value. */
export async function storeChannel(workspaceId: string, setup: ChannelSetup): Promise<void> {
  const { channel, enabled, settings } = setup;
  if (
    channel === 'app' &&
    judgeUrl(settings.callbackUrl, operator.outboundAllowedOrigins()) === 'refused'
  ) {
    throw new Refusal('addressNotAllowed');
  }

  const secretRef = db.doc(paths.secret(workspaceId, channel));
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(secretRef);
    const secrets = v.safeParse(CHANNEL_SECRETS[channel], { ...stored.data(), ...setup.secrets });
    if (!secrets.success) throw new Refusal('channelNotSetUp');
    transaction.set(secretRef, secrets.output);
    transaction.set(
      db.doc(paths.channel(workspaceId, channel)),
      { channel, enabled, settings, updatedAt: new Date() },
      { merge: true },
    );
  });
}
