import type { ReactElement } from 'react';
import { EmptyState } from '../ui';
import { useText } from './i18n';
import { TAB_ICONS } from './TabButton';

export function NothingOpen({ tab }: { tab: keyof typeof TAB_ICONS }): ReactElement {
  const t = useText();

  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`nothingOpen.${tab}.title`)}
      message={t(`nothingOpen.${tab}.message`)}
    />
  );
}
