import type { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useWide } from '../ui';
import { CustomerPanel } from './CustomerPanel';
import { CONVERSATION_ROUTE, CUSTOMER_PANEL_FROM, detailOf, useDetails } from './details';
import { Layer } from './Layer';
import { NothingOpen } from './NothingOpen';
import { RAIL_WIDTH } from './Rail';

const ROOMY_LIST_FROM = 1000;

export type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

/** Arranges the stack: the tabs, the screen opened from them, and that thread's customer. */
export function Panes({
  state,
  descriptors,
}: Pick<StackLayoutProps, 'state' | 'descriptors'>): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const listWidth = RAIL_WIDTH + (useWide(ROOMY_LIST_FROM) ? 380 : 320);
  const panelFits = useWide(CUSTOMER_PANEL_FROM);
  const panelWanted = useDetails(({ customerPanel }) => customerPanel);
  const tab = useDetails((details) => details.tab);

  const [tabs, ...opened] = state.routes;
  const top = opened.at(-1);
  const threadId = top?.name === CONVERSATION_ROUTE ? detailOf(top).id : undefined;
  // Me is no list, so it spreads out until one of its rows opens a screen.
  const split = wide && (top !== undefined || tab !== 'me');

  return (
    <View style={styles.panes}>
      <Layer
        visible={wide || !top}
        style={split ? [styles.list, { width: listWidth }] : styles.fill}
      >
        {tabs && descriptors[tabs.key]?.render()}
      </Layer>
      {(split || top) && (
        <View style={split ? styles.fill : StyleSheet.absoluteFill}>
          {!top && tab !== 'me' && <NothingOpen tab={tab} />}
          {opened.map((route) => (
            <Layer key={route.key} visible={route === top}>
              {descriptors[route.key]?.render()}
            </Layer>
          ))}
        </View>
      )}
      {threadId !== undefined && panelFits && panelWanted && (
        <CustomerPanel conversationId={threadId} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { borderRightWidth: 1, borderRightColor: colors.line },
}));
