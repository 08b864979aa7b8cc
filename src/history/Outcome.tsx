import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { TagChips } from '../tags';
import { Chip, space } from '../ui';
import { useText } from './i18n';

export function hasOutcome({ rating, tagIds }: Conversation): boolean {
  return rating !== null || tagIds.length > 0;
}

/** A conversation's rating and tags. */
export function Outcome({ conversation }: { conversation: Conversation }): ReactElement | null {
  const t = useText();
  const score = conversation.rating?.score;
  if (!hasOutcome(conversation)) return null;

  return (
    <View style={styles.chips}>
      {score !== undefined && (
        <View role="img" aria-label={t('rated', { score })}>
          <Chip icon={StarIcon} tone={score > 2 ? 'warn' : 'bad'} label={`${score}/5`} />
        </View>
      )}
      <TagChips tagIds={conversation.tagIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
