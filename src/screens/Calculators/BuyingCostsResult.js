import { describeLoanTerms } from '../../domain/calculators/descriptions';
import { formatPercent, formatSgd } from '../../domain/format';
import { SummaryCard } from './SummaryCard';
import { BuyerNotices, UpfrontCostsCard } from './UpfrontCosts';

export const BuyingCostsResult = ({ inputs, result, headline }) => (
  <>
    <SummaryCard
      headline={headline}
      detail="Counting any CPF savings, if your income supports the largest loan"
      tiles={[
        {
          label: 'Stamp duties',
          value: formatSgd(result.totalDuty),
          detail: `${formatPercent((result.totalDuty / result.price) * 100, 1)} of the price`,
        },
        {
          label: 'Loan limit',
          value: formatSgd(result.loan),
          detail: `${result.loanPct}% of the price`,
        },
        {
          label: 'Monthly instalment',
          value: formatSgd(result.instalment),
          detail: describeLoanTerms(inputs),
        },
      ]}
    >
      <BuyerNotices inputs={inputs} costs={result} />
    </SummaryCard>
    <UpfrontCostsCard costs={result} />
  </>
);
