import type { ReactElement, ReactNode } from 'react';
import { OfflineStrip } from '../sync/OfflineStrip';
import { Header, Screen } from '../ui';

interface Props {
  title: string;
  actions?: ReactNode;
  strips?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards under a header and the offline strip. */
export function CardsScreen({ title, actions, strips, footer, children }: Props): ReactElement {
  const header = (
    <>
      <Header title={title} actions={actions} />
      <OfflineStrip />
      {strips}
    </>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {children}
    </Screen>
  );
}
