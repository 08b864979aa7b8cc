import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactElement } from 'react';
import { FIELD_LIMITS } from '../../domain/library';
import type { RowProblem } from '../../domain/libraryImport';
import { Card, Row } from '../ui';
import { useText } from './i18n';
import { useImportText } from './importTexts';

const FIRST_ROWS = 20;
const MORE_ROWS = 200;

export function ImportProblems({ problems }: { problems: RowProblem[] }): ReactElement | null {
  const t = useImportText();
  const library = useText();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (problems.length === 0) return null;

  function reasonOf(problem: RowProblem): string {
    if (!('column' in problem)) return t(`fault.${problem.reason}`);
    const { reason, column } = problem;
    return t(`fault.${reason}`, {
      column: library(`field.${column}`),
      limit: FIELD_LIMITS[column],
    });
  }

  return (
    <Card title={`${t('problems')} · ${problems.length}`}>
      {problems.slice(0, shown).map((problem) => (
        <Row
          key={`${problem.sheet} ${problem.row}`}
          icon={WarningCircleIcon}
          tone="warn"
          title={t(problem.sheet === null ? 'row' : 'sheetRow', { ...problem })}
          subtitle={reasonOf(problem)}
        />
      ))}
      {problems.length > shown && (
        <Row
          tone="accent"
          title={t('more', { rest: problems.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
