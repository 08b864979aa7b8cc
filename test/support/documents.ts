import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { db } from '../../functions/src/shared/firebase';

/** Every document at or under a path, also those whose parent has been deleted. */
export async function documentsUnder(path?: string): Promise<DocumentSnapshot[]> {
  const walk = async (ref: DocumentReference) => documentsUnder(ref.path);
  const root = path ? db.doc(path) : undefined;
  const [own, collections] = await Promise.all([root?.get(), (root ?? db).listCollections()]);
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const below = await Promise.all(children.flat().map(walk));
  return [...(own?.exists ? [own] : []), ...below.flat()];
}

/** The paths of the documents that hold a match, in all of Firestore unless a path is given. */
export async function documentsMentioning(words: RegExp, path?: string) {
  const documents = await documentsUnder(path);
  return documents
    .filter((one) => words.test(JSON.stringify(one.data())))
    .map(({ ref }) => ref.path);
}
