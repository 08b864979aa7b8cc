import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusals';
import { Invitation, inviteAgent } from '../../domain/team';
import { commonText, errorText } from '../i18n';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { call, sendPasswordEmail, useConnection, useSession } from '../sync';
import { Button, confirm, FormField, Text, toast } from '../ui';
import { createFormResolver } from '../ui/formResolver';
import { CardsScreen } from './CardsScreen';
import { forSupervisors } from './forSupervisors';
import { text, useText } from './i18n';
import { RoleCard } from './RoleCard';

/** Only the client SDK can make Firebase send its email, so that is a second step. */
async function invite(invitation: Invitation): Promise<void> {
  const { email, displayName: name } = invitation;
  await call(inviteAgent, invitation);
  await sendPasswordEmail(email).then(
    () => toast(text('linkSent', { email }), { tone: 'good' }),
    () => toast(text('linkNotSent', { name }), { tone: 'bad' }),
  );
}

function Invite(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const code = useSession((session) => session.workspace.code);
  const online = useConnection((connection) => connection.online);
  const [sent, setSent] = useState(false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Invitation>({
    resolver: createFormResolver(Invitation),
    defaultValues: { displayName: '', email: '', role: 'agent' },
  });
  const { isDirty, isSubmitting } = formState;

  useLeaveGuard(isDirty && !sent, () =>
    confirm({
      title: t('discardInvitation'),
      confirmLabel: commonText('discard'),
      destructive: true,
    }),
  );
  useEffect(() => {
    if (sent) navigation.goBack();
  }, [sent, navigation]);

  const submit = handleSubmit(async (invitation) => {
    try {
      await invite(invitation);
      setSent(true);
    } catch (error) {
      const taken = error instanceof Refusal && error.reason === 'emailTaken';
      if (taken) setError('email', { type: 'taken', message: errorText(error) });
      else toast(errorText(error), { tone: 'bad' });
    }
  });

  return (
    <CardsScreen
      title={t('invite')}
      footer={
        <Button
          label={t('sendInvitation')}
          pending={isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="displayName"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        errorFor={() => t('nameNeeded', { limit: LIMITS.displayName })}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        errorFor={({ type, message = '' }) => (type === 'taken' ? message : t('emailNeeded'))}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleCard value={field.value} onChange={field.onChange} />}
      />
      <Text variant="caption" color="quiet" center selectable>
        {t('inviteHint', { code })}
      </Text>
    </CardsScreen>
  );
}

export const InviteScreen = forSupervisors(Invite);
