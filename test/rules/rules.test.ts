// One test file runs them all in order, so that the coverage report below is complete.
import './agents';
import './conversations';
import './messages';
import './serverRecords';
import { expect, it } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';

interface Expression {
  sourcePosition: { line: number; column: number };
  values?: { value: { undefined?: object } }[];
  children?: Expression[];
}

function flatten(expression: Expression): Expression[] {
  return [expression, ...(expression.children ?? []).flatMap(flatten)];
}

it('has reached every expression in the rules', async () => {
  const url = `${local.firestoreUrl}/emulator/v1/projects/${PROJECT_ID}:ruleCoverage`;
  const { report }: { report: Expression[] } = await (await fetch(url)).json();
  const expressions = report.flatMap(flatten);
  const unreached = expressions
    .filter(({ values = [] }) => values.every(({ value }) => value.undefined))
    .map(({ sourcePosition: { line, column } }) => `firestore.rules:${line}:${column}`);

  expect(expressions.length).toBeGreaterThan(100);
  expect(unreached).toEqual([]);
});
