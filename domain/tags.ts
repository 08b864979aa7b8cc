import * as v from 'valibot';
import { callable } from './callables';
import { Id } from './fields';
import { boundedText } from './text';

export const TAG_NAME_LIMIT = 30;
export const MOST_TAGS = 100;

export const TagDraft = v.object({ name: boundedText(TAG_NAME_LIMIT) });
export type TagDraft = v.InferOutput<typeof TagDraft>;

/** Adds a tag to the workspace's list, or renames it. */
export const saveTag = callable('saveTag', v.object({ id: Id, ...TagDraft.entries }))<null>();

export const deleteTag = callable('deleteTag', v.object({ id: Id }))<null>();

/** One tag at a time, so two people tagging at once do not undo each other. */
export const tagConversation = callable(
  'tagConversation',
  v.object({ conversationId: Id, tagId: Id, tagged: v.boolean() }),
)<null>();
