import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { saveTag, TAG_NAME_LIMIT, TagDraft } from '../../domain/tags';
import type { Tag } from '../../domain/workspace';
import { errorText, useCommonText } from '../i18n';
import { call } from '../sync';
import { Button, FormField } from '../ui';
import { createFormResolver } from '../ui/formResolver';
import { useText } from './i18n';

interface Props {
  /** Left out for a new tag. */
  tag?: Tag;
  onSaved?: () => void;
}

export function TagForm({ tag, onSaved }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { control, handleSubmit, reset, setError, formState } = useForm<TagDraft>({
    defaultValues: { name: tag?.name ?? '' },
    resolver: createFormResolver(TagDraft),
  });

  const save = handleSubmit(async ({ name }) => {
    try {
      await call(saveTag, { id: tag?.id ?? randomUUID(), name });
      if (!tag) reset();
      onSaved?.();
    } catch (error) {
      setError('name', { message: errorText(error) }, { shouldFocus: true });
    }
  });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t(tag ? 'name' : 'new')}
        enterKeyHint="done"
        submitBehavior="submit"
        readOnly={formState.isSubmitting}
        onSubmitEditing={() => formState.isSubmitting || save()}
        errorFor={({ message = '' }) =>
          message === 'required' || message === 'tooLong'
            ? t(message, { limit: TAG_NAME_LIMIT })
            : message
        }
      />
      <Button
        label={tag ? common('save') : t('add')}
        pending={formState.isSubmitting}
        onPress={() => save()}
      />
    </>
  );
}
