import type { Channel } from '../../../domain/fields';
import type { Inbound, Reception } from '../ingest/inbound';
import { receiveMessage } from '../ingest/receiveMessage';
import type { ChannelContext } from './context';
import { noteMessage } from './health';

/** Stores a customer's message, and notes that the channel is alive. */
export async function receiveOn(
  context: ChannelContext<Channel>,
  inbound: Omit<Inbound, 'channel'>,
): Promise<Reception> {
  const { workspace, channel, customerSnapshots } = context;
  const reception = await receiveMessage(workspace, { ...inbound, channel }, customerSnapshots);
  await noteMessage(context);
  return reception;
}
