import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';
import { useAgents, useSession } from '../sync';
import { OfflineStrip } from '../sync/OfflineStrip';
import { forSupervisors } from '../team/forSupervisors';
import { SweepWarning } from '../team/SweepWarning';
import { EmptyState, ErrorState, Header, IconButton, Loading, Screen, Strip } from '../ui';
import { saveFile } from '../ui/saveFile';
import { useTask } from '../ui/useTask';
import { useText } from './i18n';
import type { Report } from './report';
import { ReportBody } from './ReportBody';
import { reportCsv } from './reportCsv';
import { ReportFilters } from './ReportFilters';
import { useReport } from './useReport';
import { useReportView } from './useReportView';

function Reports(): ReactElement {
  const t = useText();
  const { name, tags } = useSession((session) => session.workspace);
  const agents = useAgents();
  const view = useReportView();
  const { period, scope, scopeName } = view;
  const { report, failure, incomplete } = useReport(period, scope);

  const saving = useTask((shown: Report) =>
    saveFile({
      name: t('fileName', { ...period }),
      type: 'csv',
      text: reportCsv(shown, { scope: scopeName ?? name, agents, tags }),
    }),
  );

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          actions={
            <IconButton
              icon={ExportIcon}
              label={t('export')}
              disabled={!report?.parts.length}
              pending={saving.pending}
              onPress={() => report && saving.run(report)}
            />
          }
        >
          <ReportFilters view={view} />
        </Header>
      }
    >
      <OfflineStrip />
      <SweepWarning />
      {incomplete && <Strip tone="accent" message={t('catchingUp')} />}
      {!report &&
        (failure ? <ErrorState error={failure.error} onRetry={failure.retry} /> : <Loading />)}
      {report?.parts.length === 0 && (
        <EmptyState icon={ChartBarIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {report && report.parts.length > 0 && (
        <ReportBody
          key={[period.first, period.last, scopeName].join()}
          report={report}
          scope={scope}
          onNarrow={view.narrowTo}
        />
      )}
    </Screen>
  );
}

export const ReportsScreen = forSupervisors(Reports);
