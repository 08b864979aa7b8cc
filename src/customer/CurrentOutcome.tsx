import type { ReactElement } from 'react';
import { hasOutcome, Outcome } from '../history/Outcome';
import { useConversation } from '../inbox/useConversation';
import { Card, Text } from '../ui';
import { useText } from './i18n';

export function CurrentOutcome({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const t = useText();
  const conversation = useConversation(conversationId).data;
  if (!conversation || !hasOutcome(conversation)) return null;
  const comment = conversation.rating?.comment;

  return (
    <Card title={t('current')} padded>
      <Outcome conversation={conversation} />
      {comment ? <Text selectable>{comment}</Text> : null}
    </Card>
  );
}
