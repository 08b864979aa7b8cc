import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { countCharacters } from '../../domain/text';
import { commonText, errorText } from '../i18n';
import { Field, type FieldProps } from './Field';
import { text } from './i18n';
import { toast } from './toast';

const COUNTER_FROM = 0.8;

interface Props<Output> extends Omit<FieldProps, 'value' | 'error' | 'counter'> {
  /** The stored value, which shows unless something else has been typed. */
  value: string;
  schema: v.GenericSchema<string, Output>;
  /** What the field needs, said when the schema refuses the text. */
  requirement: string;
  limit?: number;
  onSave: (value: Output) => Promise<unknown>;
}

/** A field that saves when it is left, and keeps the text if that fails. */
export function SavingField<Output>({
  value,
  schema,
  requirement,
  limit,
  onSave,
  ...field
}: Props<Output>): ReactElement {
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();
  const sent = useRef<string>(undefined);
  const { label } = field;

  const save = async (typed: string, output: Output): Promise<void> => {
    sent.current = typed;
    try {
      await onSave(output);
      setDraft((current) => (current === typed ? undefined : current));
      setError(undefined);
      toast(text('saved', { label }));
    } catch (failure) {
      const message = text('failed', { label, reason: errorText(failure) });
      const retry = { label: commonText('retry'), onPress: () => void save(typed, output) };
      setError(message);
      toast(message, { tone: 'bad', action: retry });
    }
    sent.current = undefined;
  };

  const commit = (onInvalid: () => void): void => {
    if (draft === undefined || draft === sent.current) return;
    if (draft.trim() === value && sent.current === undefined) return setDraft(undefined);
    const parsed = v.safeParse(schema, draft);
    if (parsed.success) void save(draft, parsed.output);
    else onInvalid();
  };

  // Going back on a phone removes the field without taking the focus from it first.
  const commitOnLeaving = useEffectEvent(() =>
    commit(() => toast(text('failed', { label, reason: requirement }), { tone: 'bad' })),
  );
  useEffect(() => () => commitOnLeaving(), []);

  const shown = draft ?? value;
  const length = countCharacters(shown.trim());
  return (
    <Field
      {...field}
      value={shown}
      error={error}
      counter={limit && length >= limit * COUNTER_FROM ? { length, limit } : undefined}
      onChangeText={(typed) => {
        setDraft(typed);
        setError(undefined);
      }}
      onBlur={() => commit(() => setError(requirement))}
    />
  );
}
