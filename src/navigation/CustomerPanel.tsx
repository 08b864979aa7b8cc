import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { CustomerDetails } from '../customer/CustomerDetails';
import { useConversation } from '../inbox/useConversation';
import { themedStyles } from '../ui';
import { useText } from './i18n';

interface Props {
  conversationId: string;
}

const Customer = memo(function Customer({ conversationId }: Props): ReactElement | null {
  const styles = useStyles();
  const t = useText();
  const { status, data: conversation } = useConversation(conversationId);
  if (!conversation && status !== 'loading') return null;

  return (
    <View role="region" aria-label={t('customerPanel')} style={styles.panel}>
      {conversation && (
        <CustomerDetails customerId={conversation.customerId} conversationId={conversationId} />
      )}
    </View>
  );
});

/** Follows the open thread a moment later, so that the messages are drawn first. */
export function CustomerPanel({ conversationId }: Props): ReactElement {
  return <Customer conversationId={useDeferredValue(conversationId)} />;
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { width: 310, borderLeftWidth: 1, borderLeftColor: colors.line },
}));
