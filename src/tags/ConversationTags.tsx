import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayManage, type Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { useSession } from '../sync';
import { Button, Chip, Sheet, space, TOUCH_TARGET, Touchable } from '../ui';
import { useText } from './i18n';
import { TagChips } from './TagChips';
import { TagChoice } from './TagChoice';
import { useTags } from './useTags';

interface Props {
  conversation: Conversation;
}

export function ConversationTags({ conversation }: Props): ReactElement | null {
  const t = useText();
  const common = useCommonText();
  const [open, setOpen] = useState(false);
  const tags = useTags();
  const names = useTags(conversation.tagIds)
    .map(({ name }) => name)
    .join(', ');
  const mayTag = useSession(({ agent }) => mayManage(conversation, agent)) && tags.length > 0;

  const chips = <TagChips tagIds={conversation.tagIds} />;
  if (!mayTag) return names ? <View style={[styles.row, styles.still]}>{chips}</View> : null;

  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        label={names ? t('change', { names }) : undefined}
        onPress={() => setOpen(true)}
        style={[styles.row, styles.target]}
      >
        {names ? chips : <Chip icon={TagIcon} label={t('addToConversation')} />}
      </Touchable>
      <Sheet
        title={t('title')}
        open={open}
        onClose={close}
        footer={<Button label={common('done')} onPress={close} />}
      >
        <View style={styles.choices}>
          {tags.map((tag) => (
            <TagChoice key={tag.id} tag={tag} conversation={conversation} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  still: { paddingVertical: space.sm },
  target: { minHeight: TOUCH_TARGET, backgroundColor: 'transparent' },
  choices: { gap: space.xs },
});
