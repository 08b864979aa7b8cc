import type { Conversation } from '../../domain/conversation';
import { contentOf, type Entry } from '../../domain/library';
import { useSession } from '../sync';
import { fillPlaceholders } from './placeholders';

export type Addressee = Pick<Conversation, 'customerName' | 'customerNamed'>;

/** Gives an entry's text as it should read in this conversation. */
export function useFill({ customerName, customerNamed }: Addressee): (entry: Entry) => string {
  const agent = useSession((session) => session.agent.displayName);
  const customer = customerNamed ? customerName : null;
  return (entry) => fillPlaceholders(contentOf(entry), { customer, agent });
}
