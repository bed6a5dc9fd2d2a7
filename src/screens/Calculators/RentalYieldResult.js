import { palette, seriesColors } from '../../constants/tokens';
import { describeLoanTerms } from '../../domain/calculators/descriptions';
import { PROPERTY_TAX } from '../../domain/calculators/rules';
import { formatDay } from '../../domain/dates';
import { formatPercent, formatSgd } from '../../domain/format';
import { Breakdown } from './Breakdown';
import { DetailCard } from './DetailCard';
import { SummaryCard } from './SummaryCard';

const describeMonthsOfRent = (monthCount = 0) =>
  `${monthCount} ${monthCount === 1 ? 'month' : 'months'} of rent`;

const listParts = (inputs, { annualCosts, annualNetRent, annualValue }) => [
  {
    label: 'Net rent',
    detail: 'Before the loan and income tax',
    amount: annualNetRent,
    color: palette.action,
  },
  {
    label: 'Property tax',
    detail: `On an annual value of ${formatSgd(annualValue)}, rates from ${formatDay(PROPERTY_TAX.effectiveFrom)}`,
    amount: annualCosts.propertyTax,
    color: seriesColors[1],
  },
  {
    label: 'Maintenance',
    detail: `${formatSgd(inputs.monthlyMaintenance ?? 0)} a month`,
    amount: annualCosts.maintenance,
    color: palette.highlight,
  },
  {
    label: 'Vacancy',
    detail: describeMonthsOfRent(inputs.vacantMonths),
    amount: annualCosts.vacancy,
    color: seriesColors[2],
  },
  {
    label: 'Agent fees',
    detail: describeMonthsOfRent(inputs.agentFeeMonths),
    amount: annualCosts.agentFees,
    color: palette.chartBar,
  },
];

export const RentalYieldResult = ({ inputs, result, headline }) => (
  <>
    <SummaryCard
      headline={headline}
      detail={`${formatSgd(result.annualRent)} of rent a year on a price of ${formatSgd(inputs.price)}`}
      tiles={[
        {
          label: 'Net yield',
          value: formatPercent(result.netYieldPct),
          detail: `counting ${formatSgd(result.totalDuty)} of stamp duties`,
        },
        {
          label: 'Monthly cash flow',
          value: formatSgd(result.monthlyCashFlow),
          detail: 'net rent less the instalment',
          color: result.monthlyCashFlow < 0 ? palette.loss : palette.gain,
        },
        {
          label: 'Monthly instalment',
          value: formatSgd(result.instalment),
          detail: `${formatSgd(result.loan)} ${describeLoanTerms(inputs)}`,
        },
      ]}
    />
    <DetailCard
      title="Where a year's rent goes"
      subtitle="Change these costs under More options"
    >
      <Breakdown
        parts={listParts(inputs, result)}
        total={{ label: 'Rent for the year', amount: result.annualRent }}
      />
    </DetailCard>
  </>
);
