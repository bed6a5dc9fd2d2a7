/** The tax rates of IRAS and the loan limits of MAS. Update a table together with its date. */

/** The month in which every table was last checked. */
export const RULES_AS_OF_MONTH = '2026-11';

export const BUYER_DUTY = {
  effectiveFrom: '2023-02-15',
  minDuty: 1,
  bands: [
    { upTo: 180_000, ratePct: 1 },
    { upTo: 360_000, ratePct: 2 },
    { upTo: 1_000_000, ratePct: 3 },
    { upTo: 1_500_000, ratePct: 4 },
    { upTo: 3_000_000, ratePct: 5 },
    { upTo: Infinity, ratePct: 6 },
  ],
};

export const ADDITIONAL_BUYER_DUTY = {
  effectiveFrom: '2023-04-27',
  /** Indexed by the number of homes already owned: none, one, two or more. */
  ratesPctByProfile: {
    citizen: [0, 20, 30],
    permanentResident: [5, 30, 35],
    foreigner: [60, 60, 60],
    entity: [65, 65, 65],
  },
};

/** Newest first, by purchase date. `ratesPct` is indexed by the number of whole years held. */
export const SELLER_DUTY_SCHEDULES = [
  { effectiveFrom: '2025-07-04', ratesPct: [16, 12, 8, 4] },
  { effectiveFrom: '2017-03-11', ratesPct: [12, 8, 4] },
];

/** No schedule, including those before SELLER_DUTY_SCHEDULES, lasts longer than this. */
export const MAX_SELLER_DUTY_YEARS = 4;

/** For a home that its owner does not live in, on its annual value. */
export const PROPERTY_TAX = {
  effectiveFrom: '2024-01-01',
  bands: [
    { upTo: 30_000, ratePct: 12 },
    { upTo: 45_000, ratePct: 20 },
    { upTo: 60_000, ratePct: 28 },
    { upTo: Infinity, ratePct: 36 },
  ],
};

export const DEBT_SERVICING = {
  totalDebtRatioPct: 55,
  mortgageRatioPct: 30,
  minStressRatePct: 4,
  variableIncomeSharePct: 70,
};

export const LOAN_TO_VALUE = {
  maxStandardTenureYears: 30,
  maxStandardEndAge: 65,
  /** Both lists are indexed by the number of outstanding housing loans: none, one, two or more. */
  standardLimits: [
    { loanPct: 75, minCashPct: 5 },
    { loanPct: 45, minCashPct: 25 },
    { loanPct: 35, minCashPct: 25 },
  ],
  longLoanLimits: [
    { loanPct: 55, minCashPct: 10 },
    { loanPct: 25, minCashPct: 25 },
    { loanPct: 15, minCashPct: 25 },
  ],
  /** An entity has no CPF account, so it pays the remainder in cash. */
  entityLimit: { loanPct: 15, minCashPct: 85 },
};

export const MAX_LOAN_PCT = LOAN_TO_VALUE.standardLimits[0].loanPct;
