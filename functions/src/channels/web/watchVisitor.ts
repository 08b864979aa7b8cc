import * as v from 'valibot';
import { Conversation } from '../../../../domain/conversation';
import { Customer } from '../../../../domain/customer';
import { paths } from '../../../../domain/paths';
import { db } from '../../shared/firebase';
import type { Visitor } from './admission';
import { TypingSignal } from './typing';

/** The records behind a visitor's feed. Each is null where it does not exist. */
export interface VisitorView {
  customer: Customer | null;
  conversation: Conversation | null;
  agentTyping: TypingSignal | null;
}

/** Gives the view as soon as it is news, or as it stands once `holdMs` have passed. */
export async function watchVisitor(
  { workspace, customerId }: Visitor,
  isNews: (view: VisitorView) => boolean,
  holdMs: number,
): Promise<VisitorView> {
  const stops: (() => void)[] = [];
  const records = new Map<string, unknown>();
  let timeIsUp = false;

  const watching = new Promise<VisitorView>((resolve, reject) => {
    /** Listens from the first call on, and is undefined until the server has answered. */
    function live<Data>(
      schema: v.GenericSchema<unknown, Data>,
      path: string,
    ): Data | null | undefined {
      if (!records.has(path)) {
        records.set(path, undefined);
        const stop = db.doc(path).onSnapshot((snapshot) => {
          records.set(path, snapshot.data() ?? null);
          look();
        }, reject);
        stops.push(stop);
      }
      return v.parse(v.nullish(schema), records.get(path));
    }

    function currentView(): VisitorView | undefined {
      const customer = live(Customer, paths.customer(workspace.id, customerId));
      if (customer === undefined) return undefined;
      if (customer === null) return { customer, conversation: null, agentTyping: null };
      const id = customer.latestConversationId;
      const conversation = live(Conversation, paths.conversation(workspace.id, id));
      const agentTyping = live(TypingSignal, paths.typing(workspace.id, id, 'agent'));
      if (conversation === undefined || agentTyping === undefined) return undefined;
      return { customer, conversation, agentTyping };
    }

    function look(): void {
      try {
        const view = currentView();
        if (view && (timeIsUp || isNews(view))) resolve(view);
      } catch (error) {
        reject(error);
      }
    }

    const timer = setTimeout(() => {
      timeIsUp = true;
      look();
    }, holdMs);
    stops.push(() => clearTimeout(timer));
    look();
  });

  return watching.finally(() => stops.forEach((stop) => stop()));
}
