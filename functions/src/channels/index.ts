import * as declared from '../../../domain/channels';
import { Refusal } from '../../../domain/refusals';
import { supervisorCallable } from '../shared/callable';
import { adapterOf } from './adapters';
import { findAccount } from './context';
import { faultOf } from './fault';
import { noteFailure } from './health';
import { storeChannel } from './storeChannel';

export const saveChannel = supervisorCallable(
  declared.saveChannel,
  async (setup, { workspace }) => {
    await storeChannel(workspace.id, setup);
    return null;
  },
);

export const testChannel = supervisorCallable(
  declared.testChannel,
  async ({ channel }, { workspace }) => {
    const account = await findAccount(workspace.id, channel);
    if (!account) throw new Refusal('channelNotSetUp');
    const fault = await faultOf(() => adapterOf(channel).testConnection(account));
    if (fault) await noteFailure(account, fault.failure);
    else await account.health.ref.update({ lastError: null });
    return { failure: fault?.failure ?? null };
  },
);
