import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Customer } from '../../../../domain/customer';
import { Instant } from '../../../../domain/fields';
import { paths } from '../../../../domain/paths';
import { TYPING_SIGNAL_MS } from '../../../../domain/typing';
import { db } from '../../shared/firebase';
import { findRecord } from '../../shared/records';
import type { Visitor } from './admission';

export const TypingSignal = v.object({ at: Instant });
export type TypingSignal = v.InferOutput<typeof TypingSignal>;

// A little under the widget's own gap, since requests do not arrive evenly.
const LEAST_GAP_MS = TYPING_SIGNAL_MS - 1000;

export async function signalTyping({ workspace, customerId }: Visitor): Promise<void> {
  const customer = (await findRecord(Customer, paths.customer(workspace.id, customerId)))?.data;
  if (!customer || customer.blocked) return;
  const path = paths.typing(workspace.id, customer.latestConversationId, 'customer');
  const last = (await findRecord(TypingSignal, path))?.data;
  if (last && Date.now() - last.at.getTime() < LEAST_GAP_MS) return;
  await db.doc(path).set({ at: FieldValue.serverTimestamp() });
}
