import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProportionBar } from '../../components/charts/ProportionBar';
import { Pill } from '../../components/Pill';
import { palette, spacing } from '../../constants/tokens';
import { describeLoanTerms } from '../../domain/calculators/descriptions';
import { DEBT_SERVICING, MAX_LOAN_PCT } from '../../domain/calculators/rules';
import { formatSgd } from '../../domain/format';
import { SummaryCard } from './SummaryCard';
import { BuyerNotices, UpfrontCostsCard } from './UpfrontCosts';

const describeBindingLimit = ({ savings }, { bindingLimit, maxPrice }) => {
  if (bindingLimit === null) {
    return 'This calculator goes no higher. Your income and savings may.';
  }
  if (bindingLimit === 'ltv') {
    return 'Set by your savings: your income would support a larger loan.';
  }
  if (maxPrice === 0) {
    return 'This income leaves nothing for a loan after your debt payments.';
  }
  const source = `Set by your income (${bindingLimit.toUpperCase()})`;
  return savings === undefined
    ? `${source}, for a loan of up to ${MAX_LOAN_PCT}% of the price. Add your savings for a price that fits them too.`
    : `${source}, with your savings paying the rest.`;
};

const listLimits = ({ tdsrLoan, msrLoan, stressRatePct, costs }) =>
  [
    {
      key: 'tdsr',
      label: 'Total debt servicing (TDSR)',
      detail: `All debt within ${DEBT_SERVICING.totalDebtRatioPct}% of income, tested at ${stressRatePct}% interest`,
      loan: tdsrLoan,
    },
    {
      key: 'msr',
      label: 'Mortgage servicing (MSR)',
      detail: `Home loans within ${DEBT_SERVICING.mortgageRatioPct}% of income`,
      loan: msrLoan,
    },
    {
      key: 'ltv',
      label: 'Loan-to-value (LTV)',
      detail: `${costs.loanPct}% of this price; your savings pay the rest`,
      loan: costs.ltvLoan,
    },
  ].filter(limit => limit.loan !== null);

const LoanLimitsCard = ({ result }) => {
  const limits = listLimits(result);
  const largestLoan = Math.max(1, ...limits.map(limit => limit.loan));
  return (
    <Card title="The loan that each limit allows">
      {limits.map(({ key, label, detail, loan }) => {
        const isBinding = key === result.bindingLimit;
        return (
          <View key={key} accessible style={styles.limit}>
            <View style={styles.limitRow}>
              <View style={styles.limitLabel}>
                <AppText variant="bodyStrong" style={styles.limitName}>
                  {label}
                </AppText>
                {isBinding && <Pill label="Sets the price" tone="info" />}
              </View>
              <AppText variant="numberStrong">{formatSgd(loan)}</AppText>
            </View>
            <ProportionBar
              fraction={loan / largestLoan}
              color={isBinding ? palette.action : palette.chartBar}
            />
            <AppText variant="caption">{detail}</AppText>
          </View>
        );
      })}
    </Card>
  );
};

export const AffordabilityResult = ({ inputs, result, headline }) => {
  const { costs } = result;
  return (
    <>
      <SummaryCard
        headline={headline}
        detail={describeBindingLimit(inputs, result)}
        tiles={[
          {
            label: 'Loan',
            value: formatSgd(costs.loan),
            detail: 'the lowest of the limits',
          },
          {
            label: 'Monthly instalment',
            value: formatSgd(costs.instalment),
            detail: describeLoanTerms(inputs),
          },
          {
            label: 'Cash needed',
            value: formatSgd(costs.cashNeeded),
            detail: 'upfront, counting CPF',
          },
        ]}
      >
        <BuyerNotices inputs={inputs} costs={costs} />
      </SummaryCard>
      <LoanLimitsCard result={result} />
      {result.maxPrice > 0 && <UpfrontCostsCard costs={costs} />}
    </>
  );
};

const styles = StyleSheet.create({
  limit: { gap: 6 },
  limitRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  limitName: { flexShrink: 1 },
  limitLabel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
