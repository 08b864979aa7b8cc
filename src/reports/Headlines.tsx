import type { ReactElement } from 'react';
import { space } from '../ui';
import { Grid } from '../ui/Grid';
import { Tile } from '../ui/Tile';
import { useText } from './i18n';
import { countLabel, durationLabel, ratingLabel } from './labels';
import type { Figures } from './report';

interface Props {
  figures: Figures;
  ofAgent: boolean;
  columns: number;
}

export function Headlines({ figures, ofAgent, columns }: Props): ReactElement {
  const t = useText();
  const { returned, ratings, failedReplies, repliesOwed } = figures;
  const within = (seconds: number | null): string | false =>
    seconds !== null && t('within', { time: durationLabel(seconds) });

  return (
    <Grid columns={columns} gap={space.sm}>
      <Tile
        name={t(ofAgent ? 'taken' : 'conversations')}
        value={countLabel(figures.conversations)}
        detail={returned > 0 && t('alsoReturned', { amount: countLabel(returned) })}
      />
      <Tile
        name={t('medianWait')}
        value={durationLabel(figures.medianWait)}
        detail={within(figures.slowWait)}
      />
      <Tile
        name={t('medianResponse')}
        value={durationLabel(figures.medianResponse)}
        detail={within(figures.slowResponse)}
      />
      <Tile
        name={t('rating')}
        value={ratingLabel(figures.rating)}
        detail={t('ratingCount', { count: ratings })}
      />
      <Tile minor name={t('closed')} value={countLabel(figures.closed)} />
      <Tile minor name={t('transfers')} value={countLabel(figures.transfers)} />
      <Tile
        minor
        name={t('failedReplies')}
        value={countLabel(failedReplies)}
        color={failedReplies > 0 ? 'bad' : 'ink'}
      />
      <Tile
        minor
        name={t('repliesOwed')}
        value={countLabel(repliesOwed)}
        color={repliesOwed > 0 ? 'warn' : 'ink'}
      />
    </Grid>
  );
}
