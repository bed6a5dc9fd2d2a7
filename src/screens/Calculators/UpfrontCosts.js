import { NoticeBanner } from '../../components/NoticeBanner';
import { palette, seriesColors } from '../../constants/tokens';
import {
  describeAdditionalDuty,
  describeBuyerDuty,
  describeLoanAgeRule,
  describeTreatyRule,
} from '../../domain/calculators/descriptions';
import { Breakdown } from './Breakdown';
import { DetailCard } from './DetailCard';

const listParts = costs =>
  [
    {
      label: 'Down payment in cash',
      detail: `At least ${costs.minCashPct}% of the price`,
      amount: costs.minCash,
      color: palette.chartLine,
    },
    costs.downPayment > costs.minCash && {
      label: 'Rest of the down payment',
      detail: 'Cash, or CPF savings if you have them',
      amount: costs.downPayment - costs.minCash,
      color: palette.brand,
    },
    {
      label: "Buyer's stamp duty",
      detail: describeBuyerDuty(),
      amount: costs.buyerDuty,
      color: palette.highlight,
    },
    {
      label: "Additional buyer's stamp duty",
      detail: describeAdditionalDuty(costs),
      amount: costs.additionalDuty,
      color: seriesColors[1],
    },
    costs.otherFees > 0 && {
      label: 'Legal and other fees',
      amount: costs.otherFees,
      color: seriesColors[2],
    },
  ].filter(Boolean);

export const UpfrontCostsCard = ({ costs }) => (
  <DetailCard title="What you pay upfront">
    <Breakdown
      parts={listParts(costs)}
      total={{ label: 'Total', amount: costs.cashNeeded }}
    />
  </DetailCard>
);

/** The rules and assumptions that shaped `costs`. */
export const BuyerNotices = ({ inputs, costs }) => {
  const ageRule = describeLoanAgeRule(inputs, costs);
  const treatyRule = describeTreatyRule(inputs);
  return (
    <>
      {ageRule && (
        <NoticeBanner
          tone={costs.isLongLoan ? 'notice' : 'info'}
          message={ageRule}
        />
      )}
      {treatyRule && <NoticeBanner tone="info" message={treatyRule} />}
    </>
  );
};
