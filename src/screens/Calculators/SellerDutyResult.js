import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProportionBar } from '../../components/charts/ProportionBar';
import { Pill } from '../../components/Pill';
import { palette, radii, spacing } from '../../constants/tokens';
import { formatDay } from '../../domain/dates';
import { formatCount, formatSgd } from '../../domain/format';
import { DetailCard } from './DetailCard';
import { SummaryCard } from './SummaryCard';

const RateRow = ({ dates, ratePct, maxRatePct, duty, hasSaleDate }) => (
  <View accessible style={[styles.period, hasSaleDate && styles.salePeriod]}>
    <View style={styles.periodRow}>
      <AppText
        variant="subheading"
        color={hasSaleDate ? palette.action : undefined}
        style={styles.rate}
      >
        {ratePct}%
      </AppText>
      <View style={styles.dates}>
        <AppText variant="number" style={styles.dateText}>
          {dates}
        </AppText>
        {hasSaleDate && (
          <Pill label="Your sale" tone="info" style={styles.pill} />
        )}
      </View>
      <AppText variant="numberStrong">{formatSgd(duty)}</AppText>
    </View>
    <ProportionBar
      fraction={ratePct / maxRatePct}
      color={hasSaleDate ? palette.action : palette.chartBar}
    />
  </View>
);

const RatesCard = ({ result: { periods, dutyFreeDate, ratePct } }) => {
  const maxRatePct = periods[0].ratePct;
  return (
    <DetailCard
      title="The duty by date of sale"
      subtitle="The rate drops on each anniversary of the purchase"
    >
      <View style={styles.periods}>
        {periods.map(period => (
          <RateRow
            key={period.startDate}
            {...period}
            dates={`${formatDay(period.startDate)} to ${formatDay(period.endDate)}`}
            maxRatePct={maxRatePct}
          />
        ))}
        <RateRow
          dates={`From ${formatDay(dutyFreeDate)}`}
          ratePct={0}
          maxRatePct={maxRatePct}
          duty={0}
          hasSaleDate={ratePct === 0}
        />
      </View>
    </DetailCard>
  );
};

export const SellerDutyResult = ({ inputs, result, headline }) => {
  const { duty, ratePct, dutyFreeDate, daysUntilDutyFree } = result;
  const saleDay = formatDay(inputs.saleDate);
  return (
    <>
      <SummaryCard
        headline={headline}
        detail={
          ratePct > 0
            ? `${ratePct}% of the price, for a sale on ${saleDay}`
            : `None is due on a sale on ${saleDay}`
        }
        tiles={[
          dutyFreeDate !== null && {
            label: 'No duty from',
            value: formatDay(dutyFreeDate),
            detail:
              daysUntilDutyFree > 0
                ? `${formatCount(daysUntilDutyFree, 'day')} after this sale`
                : 'already reached by this sale',
          },
          {
            label: 'Left after the duty',
            value: formatSgd(inputs.price - duty),
            detail: 'before your loan and fees',
          },
        ].filter(Boolean)}
      />
      {dutyFreeDate !== null && <RatesCard result={result} />}
    </>
  );
};

const styles = StyleSheet.create({
  periods: { flexGrow: 1, justifyContent: 'space-around' },
  period: { gap: 6, padding: spacing.md, borderRadius: radii.md },
  salePeriod: { backgroundColor: palette.actionTint },
  periodRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rate: { minWidth: 38 },
  dates: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  dateText: { flexShrink: 1 },
  pill: { backgroundColor: palette.surface },
});
