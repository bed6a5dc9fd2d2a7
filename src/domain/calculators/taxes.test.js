import { calculateBuyerDuties, calculatePropertyTax } from './taxes';

const calculateDuties = inputs =>
  calculateBuyerDuties({
    price: 1_000_000,
    buyerProfile: 'citizen',
    homeCount: 0,
    ...inputs,
  });

describe("buyer's stamp duty", () => {
  test.each([
    [4_500_100, 209_606],
    [1_000_000, 24_600],
    [1_234_567, 33_982],
    [3_000_000, 119_600],
    [100_000_000, 5_939_600],
  ])('on %i is %i', (price, expectedDuty) => {
    expect(calculateDuties({ price }).buyerDuty).toBe(expectedDuty);
  });

  test('is at least one dollar', () => {
    expect(calculateDuties({ price: 1 }).buyerDuty).toBe(1);
  });
});

describe("additional buyer's stamp duty", () => {
  const getRatePct = inputs => calculateDuties(inputs).additionalDutyRatePct;

  test.each([
    ['foreigner', 2_000_000, 1_200_000],
    ['permanentResident', 900_000, 45_000],
  ])('for a %s first home of %i is %i', (buyerProfile, price, expectedDuty) => {
    const { additionalDuty } = calculateDuties({ buyerProfile, price });
    expect(additionalDuty).toBe(expectedDuty);
  });

  test.each([
    ['citizen', [0, 20, 30]],
    ['treatyNational', [0, 20, 30]],
    ['permanentResident', [5, 30, 35]],
    ['foreigner', [60, 60, 60]],
    ['entity', [65, 65, 65]],
  ])('for a %s by home count is %j percent', (buyerProfile, expectedRates) => {
    const ratesPct = [0, 1, 2].map(homeCount =>
      getRatePct({ buyerProfile, homeCount }),
    );
    expect(ratesPct).toEqual(expectedRates);
  });

  const foreignJointBuyer = {
    jointBuyerProfile: 'foreigner',
    jointBuyerHomeCount: 0,
  };
  const marriedCouple = { ...foreignJointBuyer, isMarriedCouple: true };

  test('is the highest rate among joint buyers', () => {
    expect(getRatePct(foreignJointBuyer)).toBe(60);
  });

  test('is remitted on the first home of a married couple with a citizen', () => {
    expect(getRatePct(marriedCouple)).toBe(0);
  });

  test('is not remitted when a spouse owns a home', () => {
    expect(getRatePct({ ...marriedCouple, homeCount: 1 })).toBe(60);
  });

  test('is not remitted for a married couple without a citizen', () => {
    const inputs = { ...marriedCouple, buyerProfile: 'permanentResident' };
    expect(getRatePct(inputs)).toBe(60);
  });
});

test.each([
  [0, 0],
  [30_000, 3600],
  [45_000, 6600],
  [60_000, 10_800],
  [84_000, 19_440],
])(
  'property tax on an annual value of %i is %i',
  (annualValue, expectedTax) => {
    expect(calculatePropertyTax(annualValue)).toBe(expectedTax);
  },
);
