import type { ReactElement } from 'react';
import { useCommonText } from '../i18n';
import { Button, Text } from '../ui';
import type { EntryForm } from './useEntryForm';

export function SaveButton({ save, saving, failure }: EntryForm): ReactElement {
  const t = useCommonText();
  return (
    <>
      {failure ? (
        <Text role="alert" variant="caption" color="bad" center>
          {failure}
        </Text>
      ) : null}
      <Button label={t('save')} pending={saving} onPress={save} />
    </>
  );
}
