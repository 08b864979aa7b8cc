import type { ReactElement } from 'react';
import { contentOf } from '../../domain/library';
import { ENCODINGS, type Encoding, type ImportPreview } from '../../domain/libraryImport';
import { excerpt } from '../../domain/text';
import { Card, choose, Row } from '../ui';
import { labelOf } from './entryLook';
import { ImportProblems } from './ImportProblems';
import { useImportText } from './importTexts';

const SAMPLE_ROWS = 5;
const SAMPLE_CHARACTERS = 120;

interface Props {
  fileName: string;
  preview: ImportPreview;
  disabled: boolean;
  onEncoding: (encoding: Encoding) => void;
}

export function ImportSummary({ fileName, preview, disabled, onEncoding }: Props): ReactElement {
  const t = useImportText();
  const { kind, encoding, additions, duplicates, problems } = preview;

  async function chooseEncoding(selected: Encoding): Promise<void> {
    const chosen = await choose({
      title: t('encoding'),
      selected,
      options: ENCODINGS.map((value) => ({ value, label: t(`encodings.${value}`) })),
    });
    if (chosen && chosen !== selected) onEncoding(chosen);
  }

  // Only the older encodings can be mistaken for one another.
  const guessed = encoding !== null && !encoding.startsWith('UTF');

  return (
    <>
      <Card footer={guessed ? t('encodingHint') : undefined}>
        <Row title={t('file')} value={fileName} />
        {encoding && (
          <Row
            title={t('encoding')}
            value={t(`encodings.${encoding}`)}
            disabled={disabled}
            onPress={() => chooseEncoding(encoding)}
          />
        )}
        <Row title={t(`additions.${kind}`)} value={String(additions.length)} />
        <Row title={t('duplicates')} value={String(duplicates)} />
      </Card>
      <ImportProblems problems={problems} />
      {additions.length > 0 && (
        <Card title={t('sample')}>
          {additions.slice(0, SAMPLE_ROWS).map((draft, index) => (
            <Row
              key={index}
              title={labelOf(draft)}
              subtitle={excerpt(contentOf(draft), SAMPLE_CHARACTERS)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
