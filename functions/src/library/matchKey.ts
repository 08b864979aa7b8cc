import type { Draft } from '../../../domain/library';
import { fold } from '../../../domain/tokens';
import { derivedId } from '../shared/ids';

/** Equal for two phrases with one shortcut, and for two knowledge entries that say the same. */
export function matchKeyOf(draft: Draft): string {
  return 'shortcut' in draft
    ? derivedId('phrase', fold(draft.shortcut))
    : derivedId('knowledge', draft.title, draft.body, draft.category);
}
