import { useRef, useState, type ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { tagConversation } from '../../domain/tags';
import type { Tag } from '../../domain/workspace';
import { errorText } from '../i18n';
import { call } from '../sync';
import { ChoiceRow, Text } from '../ui';

interface Props {
  tag: Tag;
  conversation: Conversation;
}

/** Shows a tap at once, and goes back to the server's word when that agrees or the call fails. */
export function TagChoice({ tag, conversation }: Props): ReactElement {
  const stored = conversation.tagIds.includes(tag.id);
  const [wanted, setWanted] = useState<boolean>();
  const [error, setError] = useState<unknown>();
  const lastCall = useRef<Promise<unknown>>(Promise.resolve());
  if (wanted === stored) setWanted(undefined);
  const selected = wanted ?? stored;

  function toggle(): void {
    const change = { conversationId: conversation.id, tagId: tag.id, tagged: !selected };
    setWanted(change.tagged);
    setError(undefined);
    // One call after another, so that quick taps reach the server in their order.
    lastCall.current = lastCall.current
      .then(() => call(tagConversation, change))
      .catch((failure: unknown) => {
        setWanted(undefined);
        setError(failure);
      });
  }

  const failure = error !== undefined && (
    <Text role="alert" variant="caption" color="bad">
      {errorText(error)}
    </Text>
  );
  return (
    <ChoiceRow multiple title={tag.name} subtitle={failure} selected={selected} onPress={toggle} />
  );
}
