import { createHash } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Count, Id, orNull } from '../../../domain/fields';
import type { ImageSize } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { findRecord } from '../shared/records';
import { checkImage, type ImageFacts, type ImageFormat } from './check';

// A Firestore document holds just under 1 MiB.
const CHUNK_BYTES = 900 * 1024;

const ImageRecord = v.object({
  width: Count,
  height: Count,
  contentType: v.string(),
  /** The agent who uploaded it, or null for a customer's. */
  agentId: orNull(Id),
  digest: v.string(),
  byteCount: Count,
});
type ImageRecord = v.InferOutput<typeof ImageRecord>;

const Chunk = v.object({ bytes: v.instance(Uint8Array) });

export interface ImagePlace {
  workspaceId: string;
  conversationId: string;
  messageId: string;
}

export interface StoredImage extends ImageFacts {
  bytes: Buffer;
}

function pathOf({ workspaceId, conversationId, messageId }: ImagePlace): string {
  return paths.image(workspaceId, conversationId, messageId);
}

/** Named by content, so two uploads that race for one id cannot mix their bytes. */
function chunksOf(path: string, { digest, byteCount }: ImageRecord): DocumentReference[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTES) }, (_, index) =>
    db.doc(`${path}/chunks/${digest}-${index}`),
  );
}

/** The record goes last, so an image that has one is whole. */
async function write(path: string, record: ImageRecord, bytes: Buffer): Promise<ImageRecord> {
  await Promise.all(
    chunksOf(path, record).map((chunk, index) =>
      chunk.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    ),
  );
  await db.doc(path).create(record);
  return record;
}

/** The first image stored for a message stays, and a repeat gets that one's size. */
export async function storeImage(
  { agentId, ...place }: ImagePlace & { agentId: string | null },
  bytes: Buffer,
  formats?: ImageFormat[],
): Promise<ImageSize> {
  const path = pathOf(place);
  const record: ImageRecord = {
    ...checkImage(bytes, formats),
    agentId,
    digest: createHash('sha256').update(bytes).digest('hex'),
    byteCount: bytes.length,
  };
  const kept = await untilUncontested(
    async () => (await findRecord(ImageRecord, path))?.data ?? write(path, record, bytes),
  );
  if (kept.agentId !== agentId) {
    throw new HttpRefusal(409, 'image_id_taken', 'This id belongs to another sender’s image');
  }
  return { width: kept.width, height: kept.height };
}

export async function readImage(place: ImagePlace): Promise<StoredImage | null> {
  const path = pathOf(place);
  const record = (await findRecord(ImageRecord, path))?.data;
  if (!record) return null;
  const chunks = await db.getAll(...chunksOf(path, record));
  // An erasure may have taken the chunks and not yet the record.
  if (!chunks.every((chunk) => chunk.exists)) return null;
  const { contentType, width, height } = record;
  const bytes = Buffer.concat(chunks.map((chunk) => v.parse(Chunk, chunk.data()).bytes));
  return { contentType, width, height, bytes };
}
