import { MoneyField } from '../../components/MoneyField';
import { NumberField } from '../../components/NumberField';
import { SelectField } from '../../components/SelectField';
import { DEFAULT_LANDLORD_DOWN_PAYMENT_PCT } from '../../domain/calculators/rentalYield';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';

const COUNT_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1, label: 'One' },
  { value: 2, label: 'Two or more' },
];

const BOOLEAN_OPTIONS = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

const PERSON_OPTIONS = [
  { value: 'citizen', label: 'Singapore citizen' },
  { value: 'permanentResident', label: 'Permanent resident' },
  { value: 'foreigner', label: 'Foreigner' },
  { value: 'treatyNational', label: 'US or EFTA national' },
];

const PRICE_EXAMPLES = [1_000_000, 1_500_000, 2_000_000, 3_000_000];

const defineField =
  Component =>
  (
    name,
    label,
    { isNarrow = false, isShown = () => true, examples = [], ...props } = {},
  ) => ({
    Component,
    name,
    isNarrow,
    isShown,
    examples,
    props: { label, ...props },
  });

const defineTextField = TextComponent =>
  defineField(({ onChange, ...props }) => (
    <TextComponent onChangeText={onChange} {...props} />
  ));

const defineMoneyField = defineTextField(MoneyField);
const defineNumberField = defineTextField(NumberField);
const defineChoiceField = defineField(ChoiceField);
const defineSelectField = defineField(SelectField);
const defineDateField = defineField(DateField);

const defineDownPaymentField = defaultPct =>
  defineNumberField('downPaymentPct', 'Down payment', {
    suffix: '% of the price',
    placeholder: String(defaultPct),
    hasDecimals: true,
  });

const isPerson = values => values.buyerProfile !== 'entity';

const hasJointBuyer = values =>
  isPerson(values) && values.jointBuyerProfile !== 'none';

/**
 * The calculators' fields, each `{Component, name, isNarrow, isShown(values), examples, props}`.
 * A field that is not shown is neither validated nor used.
 */
export const fields = {
  price: defineMoneyField('price', 'Price', { examples: PRICE_EXAMPLES }),
  sellingPrice: defineMoneyField('price', 'Selling price', {
    examples: PRICE_EXAMPLES,
  }),
  downPayment: defineDownPaymentField(0),
  landlordDownPayment: defineDownPaymentField(
    DEFAULT_LANDLORD_DOWN_PAYMENT_PCT,
  ),
  rate: defineNumberField('ratePct', 'Interest rate', {
    suffix: '% a year',
    hasDecimals: true,
    isNarrow: true,
  }),
  tenure: defineNumberField('tenureYears', 'Loan tenure', {
    suffix: 'years',
    isNarrow: true,
  }),

  monthlyRent: defineMoneyField('monthlyRent', 'Monthly rent', {
    examples: [3000, 4000, 5000, 7000],
  }),
  annualValue: defineMoneyField('annualValue', 'Annual value', {
    placeholder: "12 months' rent",
    hint: "IRAS's figure for property tax, usually a little lower",
  }),
  maintenance: defineMoneyField('monthlyMaintenance', 'Maintenance fee', {
    suffix: 'a month',
    placeholder: '0',
  }),
  vacancy: defineNumberField('vacantMonths', 'Vacant each year', {
    suffix: 'months',
    placeholder: '0',
    hasDecimals: true,
    isNarrow: true,
  }),
  agentFee: defineNumberField('agentFeeMonths', 'Agent fee each year', {
    suffix: 'months',
    placeholder: '0',
    hasDecimals: true,
    isNarrow: true,
  }),

  buyerProfile: defineSelectField('buyerProfile', 'Buyer', {
    options: [
      ...PERSON_OPTIONS,
      { value: 'entity', label: 'Company or other entity' },
    ],
  }),
  homeCount: defineChoiceField('homeCount', 'Homes already owned', {
    options: COUNT_OPTIONS,
    hint: 'In Singapore, counting an HDB flat',
    isShown: isPerson,
  }),
  jointBuyerProfile: defineSelectField('jointBuyerProfile', 'Joint buyer', {
    options: [{ value: 'none', label: 'No joint buyer' }, ...PERSON_OPTIONS],
    isShown: isPerson,
  }),
  jointBuyerHomeCount: defineChoiceField(
    'jointBuyerHomeCount',
    'Homes the joint buyer owns',
    { options: COUNT_OPTIONS, isShown: hasJointBuyer },
  ),
  isMarriedCouple: defineChoiceField(
    'isMarriedCouple',
    'Married to each other',
    { options: BOOLEAN_OPTIONS, isShown: hasJointBuyer },
  ),
  loanCount: defineChoiceField('loanCount', 'Home loans outstanding', {
    options: COUNT_OPTIONS,
    isShown: isPerson,
  }),
  age: defineNumberField('age', 'Age', {
    placeholder: 'Optional',
    hint: 'A loan that runs past 65 has a lower limit',
    isShown: isPerson,
  }),
  otherFees: defineMoneyField('otherFees', 'Legal and other fees', {
    placeholder: '0',
    hint: 'Often about $3,000',
  }),

  fixedIncome: defineMoneyField('fixedIncome', 'Monthly income', {
    hint: 'Fixed pay of all borrowers, before CPF',
    examples: [8000, 12_000, 16_000, 24_000],
  }),
  variableIncome: defineMoneyField('variableIncome', 'Variable income', {
    suffix: 'a month',
    placeholder: '0',
    hint: 'Average bonus, commission and rent received',
  }),
  monthlyDebt: defineMoneyField('monthlyDebt', 'Debt payments', {
    suffix: 'a month',
    placeholder: '0',
    hint: 'Car, card and study loans',
  }),
  housingDebt: defineMoneyField('monthlyHousingDebt', 'Home loan payments', {
    suffix: 'a month',
    placeholder: '0',
    isShown: values => values.loanCount > 0,
  }),
  savings: defineMoneyField('savings', 'Cash and CPF savings', {
    placeholder: 'Optional',
    hint: 'For the down payment and stamp duties',
  }),
  isNewExecutiveCondo: defineChoiceField(
    'isNewExecutiveCondo',
    'Executive condo from the developer',
    { options: BOOLEAN_OPTIONS },
  ),

  purchaseDate: defineDateField('purchaseDate', 'Bought on', {
    hint: 'The day you exercised the option to purchase',
  }),
  saleDate: defineDateField('saleDate', 'Selling on', {
    hint: 'The day your buyer exercises theirs',
  }),
};

export const listShownFields = (fieldList, values) =>
  fieldList.filter(field => field.isShown(values));
