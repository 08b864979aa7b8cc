import { useMemo, useRef, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { FIELD_LIMITS, type Draft, type EntryField, type EntryKind } from '../../domain/library';
import { countCharacters } from '../../domain/text';
import { FilterChip, FormField, space } from '../ui';
import { ChipRow } from './ChipRow';
import { useText } from './i18n';
import { PLACEHOLDERS } from './placeholders';
import { categoriesOf } from './shelfContents';
import { useEntries } from './useEntries';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

interface FormProps {
  form: UseFormReturn<Draft>;
}

type LimitedProps = FormProps & TextInputProps & { name: EntryField; hint?: string };

function LimitedField({ form: { control }, name, ...input }: LimitedProps): ReactElement {
  const t = useText();
  const value = useWatch({ control, name });
  const limit = FIELD_LIMITS[name];

  return (
    <FormField
      control={control}
      name={name}
      label={t(`field.${name}`)}
      counter={{ length: countCharacters(value.trim()), limit }}
      errorFor={({ message = '' }) =>
        message === 'required' || message === 'tooLong' ? t(message, { limit }) : message
      }
      {...input}
    />
  );
}

function ContentField({ form, name }: FormProps & { name: 'text' | 'body' }): ReactElement {
  const t = useText();
  const cursor = useRef<number>(undefined);

  function insert(placeholder: string): void {
    const text = form.getValues(name);
    const at = cursor.current ?? text.length;
    form.setValue(name, text.slice(0, at) + placeholder + text.slice(at), AS_IF_TYPED);
    cursor.current = at + placeholder.length;
    form.setFocus(name);
  }

  return (
    <View style={styles.group}>
      <LimitedField
        multiline
        form={form}
        name={name}
        style={styles[name]}
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection.end)}
      />
      <ChipRow label={t('placeholders')}>
        {PLACEHOLDERS.map((who) => (
          <FilterChip
            key={who}
            label={t(`placeholder.${who}`)}
            onPress={() => insert(`{${who}}`)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function CategoryField({ form }: FormProps): ReactElement {
  const t = useText();
  const entries = useEntries('knowledge');
  const categories = useMemo(() => categoriesOf(entries), [entries]);
  const chosen = useWatch({ control: form.control, name: 'category' });

  return (
    <View style={styles.group}>
      <LimitedField form={form} name="category" placeholder={t('optional')} />
      {categories.length > 0 && (
        <ChipRow label={t('categoriesInUse')}>
          {categories.map((name) => (
            <FilterChip
              key={name}
              label={name}
              selected={name === chosen}
              onPress={() => form.setValue('category', name === chosen ? '' : name, AS_IF_TYPED)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

interface Props extends FormProps {
  kind: EntryKind;
  autoFocus?: boolean;
}

export function EntryFields({ form, kind, autoFocus }: Props): ReactElement {
  const t = useText();
  const content = kind === 'phrases' ? 'text' : 'body';
  const first = {
    form,
    autoFocus,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: (): void => form.setFocus(content),
  } as const;

  return (
    <>
      {kind === 'phrases' ? (
        <LimitedField
          {...first}
          name="shortcut"
          hint={t('shortcutHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <LimitedField {...first} name="title" />
      )}
      <ContentField form={form} name={content} />
      {kind === 'knowledge' && <CategoryField form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  text: { minHeight: 120, maxHeight: 200 },
  body: { minHeight: 220, maxHeight: 280 },
});
