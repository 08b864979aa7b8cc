import { FieldPath, type Query } from 'firebase-admin/firestore';
import { paths } from '../../../domain/paths';
import { db } from '../shared/firebase';

/** The messages of all of a workspace's conversations. They hold its id in their path alone. */
export function messagesOf(workspaceId: string): Query {
  const workspace = paths.workspace(workspaceId);
  return db
    .collectionGroup('messages')
    .where(FieldPath.documentId(), '>', db.doc(workspace))
    .where(FieldPath.documentId(), '<', db.doc(`${workspace}~`));
}

const SIDE_BY_SIDE = 25;

/** Works through items side by side, so one that is slow or throws stops no other. */
export async function eachApart<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const remaining = items.values();
  await Promise.all(
    Array.from({ length: SIDE_BY_SIDE }, async () => {
      for (const item of remaining) await work(item).catch((error) => errors.push(error));
    }),
  );
  if (errors.length > 0) throw new AggregateError(errors);
}
