import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { ChangePill } from '../../components/Pill';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusMessage } from '../../components/StatusMessage';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { formatQuarter } from '../../domain/dates';
import { formatFigure } from '../../domain/format';
import { SEGMENT_LABELS } from '../../domain/labels';
import { useMarketQuery } from '../../hooks/useMarketQuery';

const SegmentRow = ({ trend }) => {
  const navigation = useNavigation();
  const points = trend.items.filter(point => !point.isPartial);
  const latestPoint = points.find(
    point => point.quarter === trend.latestQuarter,
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Trends', { segment: trend.segment })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label">{SEGMENT_LABELS[trend.segment]}</AppText>
        <View style={styles.values}>
          <AppText variant="title">
            {formatFigure(latestPoint?.indexValue, 1)}
          </AppText>
          <ChangePill percent={trend.yearChangePct} />
        </View>
      </View>
      <Sparkline
        values={points.map(point => point.indexValue)}
        summary="Price index by quarter"
        style={styles.sparkline}
      />
    </Touchable>
  );
};

const renderTrends = ({ items }) => {
  const trends = items.filter(trend => trend.latestQuarter !== null);
  if (trends.length === 0) {
    return (
      <StatusMessage
        icon="chart-line"
        title="No market figures yet"
        message="They appear once a full quarter of sales has been loaded."
      />
    );
  }
  return (
    <>
      <AppText variant="caption" style={styles.caption}>
        Condo and apartment price index,{' '}
        {formatQuarter(trends[0].latestQuarter)}, and its change over a year.{' '}
        {formatQuarter(trends[0].baseQuarter)} = 100.
      </AppText>
      {trends.map(trend => (
        <SegmentRow key={trend.segment} trend={trend} />
      ))}
    </>
  );
};

export const MarketSummary = ({ style }) => {
  const navigation = useNavigation();
  const query = useMarketQuery({ path: '/trends/summary' });
  return (
    <View style={style}>
      <SectionHeading
        title="Market now"
        action={{
          label: 'See trends',
          onPress: () => navigation.navigate('Trends'),
        }}
      />
      <Card style={styles.card}>
        <SavedBanner queries={[query]} style={styles.banner} />
        <RequestState query={query}>{renderTrends}</RequestState>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingBottom: spacing.xs },
  banner: { marginBottom: spacing.md },
  caption: { paddingBottom: spacing.md },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  texts: { flex: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sparkline: { width: '38%', height: 48 },
});
