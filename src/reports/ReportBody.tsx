import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCommonText } from '../i18n';
import { useAgents, useSession } from '../sync';
import { Avatar, ChannelIcon, space, Text, useBottomInset } from '../ui';
import { Grid } from '../ui/Grid';
import { BreakdownCard } from './BreakdownCard';
import { DurationChart, VolumeChart } from './Charts';
import { Headlines } from './Headlines';
import { useText } from './i18n';
import { figuresOf, SCORES, tagCounts, type Report, type Scope } from './report';
import { SharesCard } from './SharesCard';

const WIDEST = 1200;
const ROOMY_FROM = 820;

interface Props {
  report: Report;
  scope: Scope;
  onNarrow: (channelOrAgentId: string) => void;
}

function Breakdowns({
  report,
  onNarrow,
  roomy,
}: Omit<Props, 'scope'> & { roomy: boolean }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const agents = useAgents();

  return (
    <>
      {report.agents.length > 0 && (
        <BreakdownCard
          title={t('byAgent')}
          countName={t('taken')}
          asTable={roomy}
          entries={report.agents.map(({ agentId, total }) => ({
            id: agentId,
            name: agents.find(({ id }) => id === agentId)?.displayName ?? t('agent'),
            leading: <Avatar seed={agentId} size={32} />,
            figures: figuresOf(total),
            onPress: () => onNarrow(agentId),
          }))}
        />
      )}
      <BreakdownCard
        title={t('byChannel')}
        countName={t('conversations')}
        asTable={roomy}
        entries={report.parts.flatMap(({ channel, total }) =>
          channel === null
            ? []
            : {
                id: channel,
                name: common(`channel.${channel}`),
                leading: <ChannelIcon channel={channel} size={24} />,
                figures: figuresOf(total),
                onPress: () => onNarrow(channel),
              },
        )}
      />
    </>
  );
}

export function ReportBody({ report, scope, onNarrow }: Props): ReactElement {
  const t = useText();
  const { tags, timeZone } = useSession((session) => session.workspace);
  const paddingBottom = useBottomInset() + space.xl;
  const [roomy, setRoomy] = useState<boolean>();

  const figures = figuresOf(report.total);
  const overDays = report.days.length > 1;
  const usedTags = tagCounts(report.total, tags);
  const scores = SCORES.map((score) => ({
    name: t('stars', { count: score }),
    count: report.total.ratings[score] ?? 0,
  }));

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom }]}>
      <View
        style={styles.column}
        onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width >= ROOMY_FROM)}
      >
        {roomy !== undefined && (
          <>
            <Headlines figures={figures} ofAgent={Boolean(scope.agentId)} columns={roomy ? 4 : 2} />
            <Grid columns={roomy ? 2 : 1} gap={space.xl}>
              {overDays && <VolumeChart report={report} by="day" />}
              <VolumeChart report={report} by="hour" />
              {overDays && figures.medianWait !== null && (
                <DurationChart report={report} of="wait" />
              )}
              {overDays && figures.medianResponse !== null && (
                <DurationChart report={report} of="response" />
              )}
            </Grid>
            {!scope.agentId && !scope.channel && (
              <Breakdowns report={report} onNarrow={onNarrow} roomy={roomy} />
            )}
            <Grid columns={roomy ? 2 : 1} gap={space.xl}>
              {usedTags.length > 0 && (
                <SharesCard title={t('tags')} tone="accent" shares={usedTags} />
              )}
              {figures.ratings > 0 && (
                <SharesCard title={t('ratings')} tone="warn" shares={scores} />
              )}
            </Grid>
            <Text variant="caption" color="quiet" center>
              {t('footnote', { zone: timeZone })}
            </Text>
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg },
  column: { width: '100%', maxWidth: WIDEST, alignSelf: 'center', gap: space.xl },
});
