import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { authErrorText } from '../auth/authErrorText';
import { goBack } from '../navigation';
import { AuthFailure, changePassword, useConnection } from '../sync';
import { Button, FormField, Text, toast } from '../ui';
import { createFormResolver } from '../ui/formResolver';
import { CardsScreen } from './CardsScreen';
import { useText } from './i18n';

const SHORTEST_PASSWORD = 8;

const PasswordChange = v.pipe(
  v.object({
    current: v.pipe(v.string(), v.nonEmpty()),
    next: v.pipe(v.string(), v.minLength(SHORTEST_PASSWORD)),
    repeat: v.string(),
  }),
  v.forward(
    v.check(({ next, repeat }) => next === repeat),
    ['repeat'],
  ),
);

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function PasswordScreen(): ReactElement {
  const t = useText();
  const online = useConnection((connection) => connection.online);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: createFormResolver(PasswordChange),
    defaultValues: { current: '', next: '', repeat: '' },
  });
  const lengthRule = t('password.length', { least: SHORTEST_PASSWORD });

  const submit = handleSubmit(async ({ current, next }) => {
    try {
      await changePassword(current, next);
      toast(t('password.changed'), { tone: 'good' });
      goBack();
    } catch (error) {
      const wrong = error instanceof AuthFailure && error.reason === 'wrongPassword';
      if (wrong) setError('current', { type: 'wrong' }, { shouldFocus: true });
      else toast(authErrorText(error), { tone: 'bad' });
    }
  });

  return (
    <CardsScreen
      title={t('password.title')}
      footer={
        <Button
          label={t('password.save')}
          pending={formState.isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <FormField
        {...SECRET}
        control={control}
        name="current"
        label={t('password.current')}
        autoComplete="current-password"
        returnKeyType="next"
        errorFor={({ type }) => t(type === 'wrong' ? 'password.wrong' : 'password.currentNeeded')}
        onSubmitEditing={() => setFocus('next')}
      />
      <FormField
        {...SECRET}
        control={control}
        name="next"
        label={t('password.next')}
        hint={lengthRule}
        autoComplete="new-password"
        returnKeyType="next"
        errorFor={() => lengthRule}
        onSubmitEditing={() => setFocus('repeat')}
      />
      <FormField
        {...SECRET}
        control={control}
        name="repeat"
        label={t('password.repeat')}
        autoComplete="new-password"
        returnKeyType="done"
        errorFor={() => t('password.mismatch')}
        onSubmitEditing={() => void submit()}
      />
      <Text variant="caption" color="quiet" center>
        {t('password.otherDevices')}
      </Text>
    </CardsScreen>
  );
}
