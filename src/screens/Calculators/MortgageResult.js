import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { ChipGroup } from '../../components/ChipGroup';
import { StaticTable } from '../../components/DataTable';
import { palette, seriesColors } from '../../constants/tokens';
import { describeLoanTerms } from '../../domain/calculators/descriptions';
import { calculateInstalment } from '../../domain/calculators/mortgage';
import { formatCompactSgd, formatCount, formatSgd } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { DetailCard } from './DetailCard';
import { SummaryCard } from './SummaryCard';

const VIEW_OPTIONS = [
  { value: 'chart', label: 'Chart' },
  { value: 'table', label: 'Table' },
];

const SERIES = [
  {
    key: 'balance',
    label: 'Still owed',
    color: palette.action,
    isFilled: true,
  },
  { key: 'interestPaid', label: 'Interest paid', color: seriesColors[1] },
];

const defineAmountColumn = (key, title) => ({
  key,
  title,
  align: 'right',
  renderCell: row => formatSgd(row[key]),
});

const SCHEDULE_COLUMNS = [
  { key: 'year', title: 'Year', width: 48, renderCell: row => row.year },
  defineAmountColumn('principalPaid', 'Loan repaid'),
  defineAmountColumn('interestPaid', 'Interest paid'),
  { ...defineAmountColumn('balance', 'Still owed'), isStrong: true },
];

const PHONE_SCHEDULE_COLUMNS = SCHEDULE_COLUMNS.filter(
  column => column.key !== 'principalPaid',
);

const formatYear = year => (year === 0 ? 'Start' : `Yr ${year}`);

const describePoint = (point, series) => ({
  title: formatSgd(point.y),
  detail: `${series.label} after ${formatCount(point.x, 'year')}`,
});

const BalanceChart = ({ result, tenureYears }) => {
  const { schedule, loan, totalInterest } = result;
  const series = useMemo(
    () =>
      SERIES.map(item => ({
        ...item,
        points: schedule.map(row => ({ x: row.year, y: row[item.key] })),
      })),
    [schedule],
  );
  return (
    <>
      <LineChart
        series={series}
        formatX={formatYear}
        formatY={formatCompactSgd}
        describePoint={describePoint}
        summary={`The balance falls from ${formatSgd(loan)} to zero over ${formatCount(tenureYears, 'year')}, while the interest paid rises to ${formatSgd(totalInterest)}.`}
        style={styles.chart}
      />
      <ChartLegend items={SERIES} />
    </>
  );
};

export const MortgageResult = ({ inputs, result, headline }) => {
  const { isPhone } = useLayout();
  const [view, setView] = useState('chart');
  const { loan, instalment, downPayment, totalInterest } = result;
  const higherRatePct = inputs.ratePct + 1;
  const higherInstalment = calculateInstalment({
    ...inputs,
    loan,
    ratePct: higherRatePct,
  });

  return (
    <>
      <SummaryCard
        headline={headline}
        detail={`${formatSgd(instalment, 2)} ${describeLoanTerms(inputs)}`}
        tiles={[
          {
            label: 'Loan',
            value: formatSgd(loan),
            detail: `${formatSgd(downPayment)} down`,
          },
          {
            label: 'Total interest',
            value: formatSgd(totalInterest),
            detail: `over ${formatCount(inputs.tenureYears, 'year')}`,
          },
          {
            label: 'Total repaid',
            value: formatSgd(result.totalRepaid),
            detail: 'loan and interest',
          },
          {
            label: 'If rates rise 1 point',
            value: formatSgd(higherInstalment),
            detail: `${formatSgd(higherInstalment - instalment)} more a month`,
          },
        ]}
      />
      {loan > 0 && (
        <DetailCard
          title="Loan balance"
          subtitle="At the end of each year"
          accessory={
            <ChipGroup
              label="Show the balance as"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          }
        >
          {view === 'chart' ? (
            <BalanceChart result={result} tenureYears={inputs.tenureYears} />
          ) : (
            <StaticTable
              columns={isPhone ? PHONE_SCHEDULE_COLUMNS : SCHEDULE_COLUMNS}
              rows={result.schedule.slice(1)}
            />
          )}
        </DetailCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 220 },
});
