import * as v from 'valibot';
import { EntryKind, mayChange, Scope } from '../../domain/library';
import { useViewParams } from '../navigation';
import { useSession } from '../sync';

const ShelfParams = v.object({
  kind: v.fallback(EntryKind, 'phrases'),
  scope: v.fallback(Scope, 'personal'),
  category: v.fallback(v.optional(v.pipe(v.string(), v.nonEmpty())), undefined),
});
type ShelfParams = v.InferOutput<typeof ShelfParams>;

/** The list that the screen's address names. */
export function useShelfParams(): [ShelfParams, (changes: Partial<ShelfParams>) => void] {
  const [params, setParams] = useViewParams<ShelfParams>();
  return [v.parse(ShelfParams, params), setParams];
}

/** Where new entries go: the list on show, if this agent may add to it. */
export function useWritableScope(scope: Scope): Scope {
  return useSession(({ agent }) => (mayChange(scope, agent) ? scope : 'personal'));
}
