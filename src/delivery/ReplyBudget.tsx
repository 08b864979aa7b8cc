import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { replyBudget, type ReplyBudget as Budget } from '../../domain/replyBudget';
import { shortDuration } from '../i18n';
import { useServerNow } from '../sync';
import { space, Text, useTheme } from '../ui';
import { useText } from './i18n';

interface Props {
  conversation: Conversation;
  draft: string;
}

function adviceOf({
  state,
  left,
  needed,
}: Budget): 'left' | 'several' | 'tooLong' | 'usedUp' | 'closed' {
  if (state !== 'open') return state;
  if (needed > left) return 'tooLong';
  return needed > 1 ? 'several' : 'left';
}

/** How many replies the platform still allows, and for how long. It never blocks sending. */
export function ReplyBudget({ conversation, draft }: Props): ReactElement | null {
  const t = useText();
  const { colors } = useTheme();
  const budget = replyBudget(conversation, draft, useServerNow());
  if (!budget) return null;

  const { left, needed, closesInMs } = budget;
  const advice = adviceOf(budget);
  const [Glyph, color] =
    advice === 'left'
      ? ([HourglassMediumIcon, 'quiet'] as const)
      : ([WarningCircleIcon, 'warn'] as const);
  const party = t(`party.${conversation.channel}`);

  return (
    <View style={styles.line}>
      <Glyph size={14} weight="bold" color={colors[color]} />
      <Text
        variant="caption"
        color={color}
        style={styles.words}
        aria-live={advice === 'left' ? 'off' : 'polite'}
      >
        {t(`budget.${advice}`, {
          party,
          left,
          needed,
          count: left,
          time: shortDuration(closesInMs),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
