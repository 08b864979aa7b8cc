import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, space, Text } from '../ui';
import { useText } from './i18n';
import { countLabel, durationLabel, ratingLabel } from './labels';
import type { Figures } from './report';

const COLUMNS = [
  { name: 'wait', figure: 'medianWait', under: 'slowWait', format: durationLabel },
  { name: 'response', figure: 'medianResponse', under: 'slowResponse', format: durationLabel },
  { name: 'transfers', figure: 'transfers', under: null, format: countLabel },
  { name: 'failedReplies', figure: 'failedReplies', under: null, format: countLabel },
  { name: 'repliesOwed', figure: 'repliesOwed', under: null, format: countLabel },
  { name: 'rating', figure: 'rating', under: null, format: ratingLabel },
] as const;

interface Entry {
  id: string;
  name: string;
  leading: ReactNode;
  figures: Figures;
  onPress: () => void;
}

interface Props {
  title: string;
  /** What the conversations are called in this table. */
  countName: string;
  entries: Entry[];
  /** Whether there is room for a column to each figure. */
  asTable: boolean;
}

function Cells({ figures }: { figures: Figures }): ReactElement {
  return (
    <View style={styles.cells}>
      <Text variant="label" style={styles.cell}>
        {countLabel(figures.conversations)}
      </Text>
      {COLUMNS.map(({ name, figure, under, format }) => (
        <View key={name}>
          <Text
            variant="label"
            color={figures[figure] ? 'ink' : 'quiet'}
            style={[styles.cell, styles.plain]}
          >
            {format(figures[figure])}
          </Text>
          {under && figures[under] !== null && (
            <Text variant="micro" color="quiet" style={[styles.cell, styles.plain]}>
              {format(figures[under])}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** Agents or channels side by side. Pressing one narrows the whole report to it. */
export function BreakdownCard({ title, countName, entries, asTable }: Props): ReactElement {
  const t = useText();
  const inBrief = (figures: Figures): string =>
    COLUMNS.filter(({ under }) => under)
      .map(({ name, figure, format }) => `${t(name)} ${format(figures[figure])}`)
      .join(' · ');

  return (
    <Card title={title} footer={asTable ? t('tableNote') : undefined}>
      {asTable && (
        <View style={[styles.cells, styles.headings]}>
          {[countName, ...COLUMNS.map(({ name }) => t(name))].map((heading) => (
            <Text key={heading} variant="micro" color="quiet" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </View>
      )}
      {entries.map(({ id, name, leading, figures, onPress }) => (
        <Row
          key={id}
          title={name}
          leading={leading}
          onPress={onPress}
          {...(asTable
            ? { trailing: <Cells figures={figures} />, chevron: false }
            : { subtitle: inBrief(figures), value: countLabel(figures.conversations) })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center' },
  headings: { justifyContent: 'flex-end', paddingRight: space.lg, paddingVertical: space.md },
  cell: { width: 90, textAlign: 'right', fontVariant: ['tabular-nums'] },
  plain: { fontWeight: '400' },
});
