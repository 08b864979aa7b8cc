import type { ReactElement } from 'react';
import type { Scope } from '../../domain/library';
import { errorText } from '../i18n';
import { Button, LoadBar, Text } from '../ui';
import { useImportText } from './importTexts';
import type { Import } from './useImport';

export function ImportActions({ job, scope }: { job: Import; scope: Scope }): ReactElement {
  const t = useImportText();
  const { activity, read, sent, error } = job;
  const total = read?.preview.additions.length ?? 0;
  const reading = activity === 'reading';

  if (activity === 'importing') {
    const progress = t('progress', { sent, total });
    return (
      <>
        <Text role="status" variant="label" center>
          {progress}
        </Text>
        <LoadBar tone="accent" label={progress} value={sent} max={total} />
      </>
    );
  }

  const reason = errorText(error);
  return (
    <>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="bad" center>
          {sent > 0 ? t('interrupted', { sent, total, reason }) : reason}
        </Text>
      )}
      {read && total === 0 && (
        <Text role="status" variant="caption" color="quiet" center>
          {t('nothingNew')}
        </Text>
      )}
      {total > 0 && (
        <Button
          label={sent > 0 ? t('resume') : t('start', { total })}
          pending={reading}
          onPress={job.run}
        />
      )}
      <Button
        kind={total > 0 ? 'plain' : 'primary'}
        label={t(read ? 'chooseAnother' : 'choose')}
        pending={reading && total === 0}
        disabled={reading}
        onPress={() => job.pickFile(scope)}
      />
    </>
  );
}
