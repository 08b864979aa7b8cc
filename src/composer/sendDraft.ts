import { queueTexts } from '../outbox';
import { draftOf, setDraft, useDrafts, type Draft } from './drafts';

const saving = new Set<string>();

/** Moves the draft to the outbox. It leaves the field only once it is saved there. */
export async function sendDraft(
  conversationId: string,
  kind: Draft['kind'],
  partsOf: (text: string) => string[],
): Promise<'queued' | 'nothing' | 'failed'> {
  const { text } = draftOf(conversationId);
  const parts = partsOf(text);
  if (parts.length === 0 || saving.has(conversationId)) return 'nothing';

  saving.add(conversationId);
  try {
    await queueTexts(conversationId, kind, parts);
    const now = draftOf(conversationId);
    // A quick typist has begun the next message; any other change is a late autocorrection.
    const typedSince = now.text.startsWith(text) ? now.text.slice(text.length).trimStart() : '';
    setDraft(conversationId, { ...now, text: typedSince });
    return 'queued';
  } catch {
    useDrafts.setState({ storageFull: true });
    return 'failed';
  } finally {
    saving.delete(conversationId);
  }
}
