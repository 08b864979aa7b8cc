import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '../i18n';
import { Button, FormField, IconButton, Logo, radius, Screen, space, Text, useTheme } from '../ui';
import { useText } from './i18n';
import { useSignInForm, type Notice } from './useSignInForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const LEADS_ON = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

function NoticeBox({ message, tone }: Notice): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  return (
    <View role="alert" aria-live="assertive" style={[styles.notice, { backgroundColor }]}>
      <Text variant="label" color={tone}>
        {message}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { control, pending, notice, focus, submit, resetPassword } = useSignInForm();
  const [revealed, setRevealed] = useState(false);

  return (
    <Screen scroll>
      <View style={styles.column}>
        <View style={styles.brand}>
          <Logo size={76} />
          <Text heading variant="title" style={styles.product}>
            {t('product')}
          </Text>
          <Text color="quiet" center>
            {t('tagline')}
          </Text>
        </View>

        <FormField
          control={control}
          name="code"
          label={t('code')}
          errorFor={() => t('missing.code')}
          autoComplete="off"
          onSubmitEditing={() => focus('email')}
          {...VERBATIM}
          {...LEADS_ON}
        />
        <FormField
          control={control}
          name="email"
          label={t('email')}
          errorFor={() => t('failure.invalidEmail')}
          inputMode="email"
          autoComplete="username"
          onSubmitEditing={() => focus('password')}
          {...VERBATIM}
          {...LEADS_ON}
        />
        <FormField
          control={control}
          name="password"
          label={t('password')}
          errorFor={() => t('missing.password')}
          secureTextEntry={!revealed}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
          trailing={
            <IconButton
              kind="plain"
              icon={revealed ? EyeSlashIcon : EyeIcon}
              label={t(revealed ? 'hide' : 'show')}
              onPress={() => setRevealed(!revealed)}
            />
          }
          {...VERBATIM}
        />

        {notice && <NoticeBox {...notice} />}
        <View style={styles.actions}>
          <Button
            label={notice?.retry ? common('retry') : t('signIn')}
            pending={pending === 'signIn'}
            onPress={submit}
          />
          <Button
            kind="plain"
            small
            label={t('forgot')}
            pending={pending === 'reset'}
            onPress={resetPassword}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.lg },
  product: { marginTop: space.sm, fontSize: 28, lineHeight: 36 },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.md },
  actions: { gap: space.xs, marginTop: space.sm },
});
