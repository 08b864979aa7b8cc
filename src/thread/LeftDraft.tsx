import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_DRAFT, setDraft, useDraft } from '../composer/drafts';
import { useCommonText } from '../i18n';
import { Button, space, Text, themedStyles } from '../ui';
import { copyText } from '../ui/copyText';
import { confirmDiscard } from './confirmDiscard';
import { useText } from './i18n';

/** What the agent was typing when the composer was taken away. */
export function LeftDraft({ conversationId }: { conversationId: string }): ReactElement | null {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const draft = useDraft(conversationId);
  if (!draft) return null;

  async function discard(): Promise<void> {
    if (await confirmDiscard()) setDraft(conversationId, NO_DRAFT);
  }

  return (
    <View style={styles.strip}>
      <View style={styles.words}>
        <Text variant="micro" color="quiet">
          {t('unsent.draft')}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {draft}
        </Text>
      </View>
      <Button kind="plain" small label={common('copy')} onPress={() => copyText(draft)} />
      <Button kind="plain" small label={common('discard')} onPress={discard} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
