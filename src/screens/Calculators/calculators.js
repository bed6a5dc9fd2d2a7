import { calculateAffordability } from '../../domain/calculators/affordability';
import { calculateBuyingCosts } from '../../domain/calculators/buyingCosts';
import { inputSchema } from '../../domain/calculators/inputSchema';
import { calculateMortgage } from '../../domain/calculators/mortgage';
import { calculateRentalYield } from '../../domain/calculators/rentalYield';
import { calculateSellerDuty } from '../../domain/calculators/sellerDuty';
import { formatPercent, formatSgd } from '../../domain/format';
import { AffordabilityResult } from './AffordabilityResult';
import { BuyingCostsResult } from './BuyingCostsResult';
import { fields, listShownFields } from './fields';
import { MortgageResult } from './MortgageResult';
import {
  AFFORDABILITY_NOTES,
  BUYING_COSTS_NOTES,
  MORTGAGE_NOTES,
  RENTAL_YIELD_NOTES,
  SELLER_DUTY_NOTES,
} from './notes';
import { RentalYieldResult } from './RentalYieldResult';
import { SellerDutyResult } from './SellerDutyResult';

const BUYER_FIELDS = [fields.buyerProfile, fields.homeCount];
const JOINT_BUYER_FIELDS = [
  fields.jointBuyerProfile,
  fields.jointBuyerHomeCount,
  fields.isMarriedCouple,
];
const LOAN_FIELDS = [fields.rate, fields.tenure];

const defineCalculator = ({ essentialFields, moreFields = [], ...rest }) => ({
  ...rest,
  essentialFields,
  moreFields,
  buildSchema: values =>
    inputSchema.pick(
      listShownFields([...essentialFields, ...moreFields], values).map(
        field => field.name,
      ),
    ),
});

/** Keyed by the route's `calculator` parameter. Fields of the same name share one value. */
export const CALCULATORS = {
  mortgage: defineCalculator({
    label: 'Mortgage',
    icon: 'bank-outline',
    purpose: 'See the monthly instalment and the total interest.',
    essentialFields: [fields.price, fields.downPayment, ...LOAN_FIELDS],
    calculate: calculateMortgage,
    getHeadline: result => ({
      label: 'Monthly instalment',
      value: formatSgd(result.instalment),
      unit: 'per month',
    }),
    Result: MortgageResult,
    notes: MORTGAGE_NOTES,
  }),
  yield: defineCalculator({
    label: 'Rental yield',
    shortLabel: 'Yield',
    icon: 'percent-outline',
    purpose: 'See the gross yield, net yield and monthly cash flow.',
    essentialFields: [fields.price, fields.monthlyRent],
    moreFields: [
      fields.annualValue,
      fields.maintenance,
      fields.vacancy,
      fields.agentFee,
      fields.landlordDownPayment,
      ...LOAN_FIELDS,
      ...BUYER_FIELDS,
      ...JOINT_BUYER_FIELDS,
    ],
    calculate: calculateRentalYield,
    getHeadline: result => ({
      label: 'Gross yield',
      value: formatPercent(result.grossYieldPct),
      unit: 'a year',
    }),
    Result: RentalYieldResult,
    notes: RENTAL_YIELD_NOTES,
  }),
  buyingCosts: defineCalculator({
    label: 'Buying costs',
    shortLabel: 'Costs',
    icon: 'receipt-text-outline',
    purpose: 'See the stamp duties, loan limit and cash needed.',
    essentialFields: [
      fields.price,
      ...BUYER_FIELDS,
      fields.loanCount,
      fields.age,
    ],
    moreFields: [...LOAN_FIELDS, fields.otherFees, ...JOINT_BUYER_FIELDS],
    calculate: calculateBuyingCosts,
    getHeadline: result => ({
      label: 'Cash needed',
      value: formatSgd(result.cashNeeded),
      unit: 'upfront',
    }),
    Result: BuyingCostsResult,
    notes: BUYING_COSTS_NOTES,
  }),
  affordability: defineCalculator({
    label: 'Affordability',
    shortLabel: 'Budget',
    icon: 'wallet-outline',
    purpose: 'See the highest price, and which limit sets it.',
    essentialFields: [
      fields.fixedIncome,
      fields.monthlyDebt,
      fields.savings,
      fields.age,
    ],
    moreFields: [
      ...LOAN_FIELDS,
      fields.variableIncome,
      fields.loanCount,
      fields.housingDebt,
      fields.isNewExecutiveCondo,
      ...BUYER_FIELDS,
      ...JOINT_BUYER_FIELDS,
    ],
    calculate: calculateAffordability,
    getHeadline: result => ({
      label: 'Highest price',
      value: formatSgd(result.maxPrice),
    }),
    Result: AffordabilityResult,
    notes: AFFORDABILITY_NOTES,
  }),
  sellerDuty: defineCalculator({
    label: "Seller's duty",
    shortLabel: 'Selling',
    icon: 'calendar-clock-outline',
    purpose: 'See the duty on an early sale, and the day it ends.',
    essentialFields: [
      fields.purchaseDate,
      fields.saleDate,
      fields.sellingPrice,
    ],
    calculate: calculateSellerDuty,
    getHeadline: result => ({
      label: "Seller's stamp duty",
      value: formatSgd(result.duty),
    }),
    Result: SellerDutyResult,
    notes: SELLER_DUTY_NOTES,
  }),
};
