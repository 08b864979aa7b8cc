import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCommonText } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';
import { Overlay } from './Overlay';
import { useOverlayOpen } from './overlays';
import { useQuestions } from './questions';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Toasts } from './Toasts';
import { space } from './tokens';

function ConfirmDialog(): ReactElement | null {
  const t = useCommonText();
  const { confirmation } = useQuestions();
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, answer } = confirmation;
  const cancel = (): void => answer(false);

  return (
    <Overlay label={title} onClose={cancel}>
      <Dialog width={400} onClose={cancel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <Text heading variant="heading">
            {title}
          </Text>
          {message ? <Text color="quiet">{message}</Text> : null}
          <View style={styles.answers}>
            <Button
              kind="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={cancel}
              style={styles.answer}
            />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
              style={styles.answer}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

function ChoiceSheet(): ReactElement | null {
  const { choice } = useQuestions();
  if (!choice) return null;

  const { title, message, options, selected, open, answer } = choice;

  return (
    <Sheet open={open} title={title} onClose={() => answer()}>
      {message ? (
        <Text color="quiet" style={styles.message}>
          {message}
        </Text>
      ) : null}
      <Card>
        {options.map(({ value, label, icon, destructive }, index) => {
          const row = { title: label, icon, onPress: (): void => answer(index) };
          return selected === undefined ? (
            <Row key={index} {...row} tone={destructive ? 'bad' : undefined} chevron={false} />
          ) : (
            <ChoiceRow key={index} {...row} selected={value === selected} />
          );
        })}
      </Card>
    </Sheet>
  );
}

/** Draws what `toast`, `confirm` and `choose` ask for. Mounted once, over every screen. */
export function Notices(): ReactElement {
  // An overlay would cover the toasts, so the top one draws them itself.
  const covered = useOverlayOpen();

  return (
    <>
      {!covered && <Toasts />}
      <ChoiceSheet />
      <ConfirmDialog />
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm, padding: space.xl },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  answer: { flexGrow: 1 },
  message: { paddingHorizontal: space.xs },
});
