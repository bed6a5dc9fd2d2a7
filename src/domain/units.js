const SQFT_PER_SQM = 10.7639;

const getFactor = unit => (unit === 'psm' ? SQFT_PER_SQM : 1);

/** Converts a rate per square foot to `unit` ('psf' or 'psm'). */
export const convertRate = (ratePsf, unit) => ratePsf * getFactor(unit);

/** Converts square feet to the area unit that belongs to `unit`. */
export const convertArea = (areaSqft, unit) => areaSqft / getFactor(unit);

export const convertRateToPsf = (rate, unit) => rate / getFactor(unit);

export const convertAreaToSqft = (area, unit) => area * getFactor(unit);

export const getAreaUnitLabel = unit => (unit === 'psm' ? 'sq m' : 'sq ft');
