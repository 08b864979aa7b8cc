import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '../../domain/message';
import { dayLabel } from '../i18n';
import { useServerNow } from '../sync';
import { space, Text, themedStyles, useTheme } from '../ui';
import { changeText } from './changeText';
import { useText } from './i18n';
import type { Rating } from './rows';

const SCORES = [1, 2, 3, 4, 5];

export function DayHeading({ date }: { date: Date }): ReactElement {
  const styles = useStyles();
  const now = useServerNow();

  return (
    <View style={styles.day}>
      <Text heading variant="label" bold>
        {dayLabel(date, now)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

interface NoteProps {
  words: string;
  quote: string | null;
  children?: ReactElement;
}

function Note({ words, quote, children }: NoteProps): ReactElement {
  const t = useText();
  const styles = useStyles();

  return (
    <View style={styles.note}>
      {children}
      <Text variant="caption" color="quiet" center>
        {words}
      </Text>
      {quote ? (
        <Text variant="caption" center>
          {t('quoted', { text: quote })}
        </Text>
      ) : null}
    </View>
  );
}

export function ChangeNote({ message }: { message: Message }): ReactElement | null {
  const t = useText();
  const { systemNote, text } = message;
  return systemNote && <Note words={changeText(systemNote, t)} quote={text} />;
}

export function RatingNote({ rating: { score, comment } }: { rating: Rating }): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Note words={t('rated', { score })} quote={comment}>
      <View aria-hidden style={styles.stars}>
        {SCORES.map((star) => (
          <StarIcon
            key={star}
            size={18}
            weight={star <= score ? 'fill' : 'regular'}
            color={colors.warn}
          />
        ))}
      </View>
    </Note>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  note: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  stars: { flexDirection: 'row', justifyContent: 'center', gap: 2, marginBottom: space.xs },
}));
