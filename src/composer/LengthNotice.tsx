import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { splitText } from '../../domain/splitText';
import { countCharacters } from '../../domain/text';
import { Button, space, Text } from '../ui';
import { useText } from './i18n';

const COUNTER_FROM = LIMITS.replyText * 0.9;
/** Room for any knowledge entry with words around it, and none for a paste by mistake. */
const LONGEST_IN_PARTS = LIMITS.knowledgeBody * 2;

export function inParts(text: string): string[] {
  return splitText(text, LIMITS.replyText);
}

interface Props {
  text: string;
  onSendInParts: () => void;
}

/** A counter near the limit; past it, the refusal and a way round. */
export function LengthNotice({ text, onSendInParts }: Props): ReactElement | null {
  const t = useText();
  const length = countCharacters(text.trim());
  if (length < COUNTER_FROM) return null;
  const tooLong = length > LIMITS.replyText;

  return (
    <View style={styles.line}>
      <View style={tooLong && styles.fill}>
        {tooLong && (
          <Text role="alert" variant="caption" color="bad" bold>
            {t('tooLong')}
          </Text>
        )}
        <Text variant="caption" color={tooLong ? 'bad' : 'quiet'}>
          {length} / {LIMITS.replyText}
        </Text>
      </View>
      {tooLong && length <= LONGEST_IN_PARTS && (
        <Button
          small
          kind="secondary"
          label={t('sendInParts', { parts: inParts(text).length })}
          onPress={onSendInParts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  fill: { flex: 1 },
});
