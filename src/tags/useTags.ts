import type { Tag } from '../../domain/workspace';
import { useSession } from '../sync';

/** The workspace's tags, or those of them that have these ids. */
export function useTags(ids?: string[]): Tag[] {
  const tags = useSession((session) => session.workspace.tags);
  return ids ? tags.filter(({ id }) => ids.includes(id)) : tags;
}
