import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { DRAFT_SCHEMAS, kindOf, saveEntry, type Draft, type Scope } from '../../domain/library';
import { Refusal } from '../../domain/refusals';
import { errorText } from '../i18n';
import { call } from '../sync';
import { haptics, toast } from '../ui';
import { createFormResolver } from '../ui/formResolver';
import { text } from './i18n';

interface Options {
  /** Left out for a new entry. */
  id?: string;
  scope: Scope;
  /** Fields that the agent has not touched follow these. */
  values: Draft;
  onSaved: () => void;
}

export interface EntryForm {
  form: UseFormReturn<Draft>;
  save: () => Promise<void>;
  changed: boolean;
  saving: boolean;
  failure: string | undefined;
}

export function useEntryForm({ id, scope, values, onSaved }: Options): EntryForm {
  // One id for every attempt, so a save whose answer was lost is not stored twice.
  const [newId] = useState(randomUUID);
  const schema: v.GenericSchema<Draft> = DRAFT_SCHEMAS[kindOf(values)];
  const form = useForm<Draft>({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(schema),
    mode: 'onChange',
  });
  const { dirtyFields, isSubmitting, errors } = form.formState;

  const save = form.handleSubmit(async (draft) => {
    try {
      await call(saveEntry, { id: id ?? newId, scope, draft });
    } catch (error) {
      const refused = error instanceof Refusal;
      const field = refused && error.reason === 'shortcutTaken' ? 'shortcut' : 'root';
      const message = refused ? errorText(error) : text('saveFailed');
      haptics.warning();
      return form.setError(field, { message }, { shouldFocus: true });
    }
    toast(text(`${kindOf(draft)}.saved`), { tone: 'good' });
    onSaved();
  });

  return {
    form,
    save: () => save(),
    changed: Object.values(dirtyFields).some(Boolean),
    saving: isSubmitting,
    failure: errors.root?.message,
  };
}
