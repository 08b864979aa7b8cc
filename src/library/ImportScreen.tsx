import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { ENTRY_KINDS, type Scope } from '../../domain/library';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { Card, confirm, EmptyState, Header, Row, Screen, Text } from '../ui';
import { KIND_ICONS } from './entryLook';
import { useText } from './i18n';
import { ImportActions } from './ImportActions';
import { ImportProblems } from './ImportProblems';
import { ImportSummary } from './ImportSummary';
import { useImportText } from './importTexts';
import { ScopeChoice } from './ScopeChoice';
import { useImport } from './useImport';
import { useShelfParams, useWritableScope } from './useShelfParams';

function Instructions(): ReactElement {
  const t = useImportText();
  const library = useText();
  return (
    <>
      <Text color="quiet">{t('intro')}</Text>
      <Card title={t('columns')} footer={t('limits')}>
        {ENTRY_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            title={library(`${kind}.name`)}
            subtitle={t(`columnsOf.${kind}`)}
          />
        ))}
      </Card>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const t = useImportText();
  const library = useText();
  const [params, setParams] = useShelfParams();
  const chosenScope = useWritableScope(params.scope);
  const job = useImport(params.kind);
  const { activity, read } = job;
  const scope = read?.scope ?? chosenScope;

  useLeaveGuard(activity === 'importing', () =>
    confirm({
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
    }),
  );

  function changeScope(value: Scope): void {
    setParams({ scope: value });
    void job.readAgain({ scope: value });
  }

  const header = <Header title={t('title')} subtitle={library(`scope.${scope}`)} />;

  if (read && activity === 'done') {
    const list = { pathname: '/library', params: { kind: read.preview.kind, scope } };
    return (
      <Screen scroll header={header}>
        <EmptyState
          icon={CheckIcon}
          title={t('added', { count: job.added })}
          message={t('addedHint')}
          action={{ label: t('show'), onPress: () => router.dismissTo(list) }}
        />
        <ImportProblems problems={read.preview.problems} />
      </Screen>
    );
  }

  return (
    <Screen scroll header={header} footer={<ImportActions job={job} scope={scope} />}>
      <ScopeChoice value={scope} disabled={activity !== 'idle'} onChange={changeScope} />
      {read ? (
        <ImportSummary
          fileName={read.file.name}
          preview={read.preview}
          disabled={activity !== 'idle'}
          onEncoding={(encoding) => job.readAgain({ encoding })}
        />
      ) : (
        <Instructions />
      )}
    </Screen>
  );
}
