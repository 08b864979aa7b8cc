import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import * as declared from '../../../domain/tags';
import { fold } from '../../../domain/tokens';
import { Workspace, type Tag } from '../../../domain/workspace';
import { supervisorCallable } from '../shared/callable';
import { untilUncontested } from '../shared/contention';
import { requireRecord } from '../shared/records';

function changeTags(workspaceId: string, change: (tags: Tag[]) => Tag[]): Promise<null> {
  return untilUncontested(async () => {
    const { data, ref, unchanged } = await requireRecord(Workspace, paths.workspace(workspaceId));
    await ref.update({ tags: change(data.tags) }, unchanged);
    return null;
  });
}

export const saveTag = supervisorCallable(declared.saveTag, (saved, { workspace }) =>
  changeTags(workspace.id, (tags) => {
    const others = tags.filter((tag) => tag.id !== saved.id);
    if (others.some((tag) => fold(tag.name) === fold(saved.name))) throw new Refusal('tagTaken');
    if (others.length >= declared.MOST_TAGS) throw new Refusal('tooManyTags');
    return [...others, saved].sort((a, b) => a.name.localeCompare(b.name, 'zh'));
  }),
);

// Conversations keep the id of a deleted tag. Readers show only the ids that are in the list.
export const deleteTag = supervisorCallable(declared.deleteTag, ({ id }, { workspace }) =>
  changeTags(workspace.id, (tags) => tags.filter((tag) => tag.id !== id)),
);
