import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { Refusal } from '../../domain/refusals';
import { sendPasswordEmail, signIn, Unreachable } from '../sync';
import { definePreference } from '../sync/preferences';
import { useSessionStore } from '../sync/session';
import { createFormResolver } from '../ui/formResolver';
import { authErrorText } from './authErrorText';
import { text } from './i18n';

const Credentials = v.object({
  code: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(200)),
  email: v.pipe(v.string(), v.trim(), v.rfcEmail()),
  password: v.pipe(v.string(), v.nonEmpty()),
});
type Credentials = v.InferOutput<typeof Credentials>;

const rememberedCode = definePreference('workspaceCode', 1, v.string());

export interface Notice {
  message: string;
  tone: 'good' | 'warn' | 'bad';
  /** Signing in again as it stands may work. */
  retry?: boolean;
}

interface SignInForm {
  control: Control<Credentials>;
  pending?: 'signIn' | 'reset';
  notice?: Notice;
  focus: (field: keyof Credentials) => void;
  submit: () => Promise<void>;
  resetPassword: () => Promise<void>;
}

function whySignedOut(): Notice | undefined {
  const { endedBy } = useSessionStore.getState();
  if (endedBy === 'expired') return { message: text('expired'), tone: 'warn' };
  if (endedBy !== 'deactivated') return undefined;
  return { message: authErrorText(new Refusal('notActive')), tone: 'bad' };
}

export function useSignInForm(): SignInForm {
  const { control, getValues, handleSubmit, setFocus, setValue, trigger } = useForm({
    resolver: createFormResolver(Credentials),
    defaultValues: { code: '', email: '', password: '' },
  });
  const [notice, setNotice] = useState(whySignedOut);
  const [pending, setPending] = useState<SignInForm['pending']>();

  useEffect(() => {
    void rememberedCode.read().then((code) => code && !getValues('code') && setValue('code', code));
  }, [getValues, setValue]);

  async function attempt(name: 'signIn' | 'reset', request: () => Promise<void>): Promise<void> {
    if (pending) return;
    setPending(name);
    setNotice(undefined);
    await request().catch((error: unknown) => {
      const retry = name === 'signIn' && error instanceof Unreachable;
      setNotice({ message: authErrorText(error), tone: 'bad', retry });
    });
    setPending(undefined);
  }

  const submit = handleSubmit(({ code, email, password }) =>
    attempt('signIn', async () => {
      await signIn(code, email, password);
      await rememberedCode.save(code);
    }),
  );

  async function resetPassword(): Promise<void> {
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = getValues('email').trim();
    await attempt('reset', async () => {
      await sendPasswordEmail(email);
      setNotice({ message: text('resetSent', { email }), tone: 'good' });
    });
  }

  return { control, pending, notice, focus: setFocus, submit: () => submit(), resetPassword };
}
