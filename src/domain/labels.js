import { formatCount } from './format';

export const SEGMENT_LABELS = {
  CCR: 'Core central',
  RCR: 'Rest of central',
  OCR: 'Outside central',
};

export const TYPE_LABELS = {
  condo: 'Condo',
  apartment: 'Apartment',
  ec: 'Executive condo',
  landed: 'Landed',
};

export const TYPE_PLURAL_LABELS = {
  condo: 'condos',
  apartment: 'apartments',
  ec: 'executive condos',
  landed: 'landed homes',
};

export const SALE_TYPE_LABELS = {
  new: 'New sale',
  resale: 'Resale',
  sub: 'Sub-sale',
};

export const TYPE_FILTER_OPTIONS = [
  { value: null, label: 'All types' },
  { value: 'nonLanded', label: 'Condo or apartment' },
  ...Object.entries(TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export const TENURE_FILTER_OPTIONS = [
  { value: null, label: 'Any tenure' },
  { value: 'freehold', label: 'Freehold' },
  { value: 'leasehold', label: 'Leasehold' },
];

export const joinParts = parts => parts.filter(Boolean).join(' · ');

/** "99-year lease from 2017", "Freehold", or null when the tenure is unknown. */
export const describeTenure = ({ tenureClass, leaseYears, leaseStartYear }) => {
  if (leaseYears) {
    const start = leaseStartYear ? ` from ${leaseStartYear}` : '';
    return `${leaseYears}-year lease${start}`;
  }
  return tenureClass === 'freehold' ? 'Freehold' : null;
};

const describeTenureBriefly = project => {
  if (!project.leaseYears) {
    return describeTenure(project);
  }
  return project.tenureClass === 'leasehold' &&
    project.remainingLeaseYears !== null
    ? `${formatCount(project.remainingLeaseYears, 'yr')} left`
    : `${project.leaseYears} yrs`;
};

/** "D3 · Apartment · 90 yrs left". */
export const describeProject = project =>
  joinParts([
    `D${project.district}`,
    TYPE_LABELS[project.type],
    describeTenureBriefly(project),
  ]);

/** "Stirling Road · District 3 · Rest of central". */
export const describeLocation = project =>
  joinParts([
    project.street,
    `District ${project.district}`,
    SEGMENT_LABELS[project.segment],
  ]);

/** "2004", "About 2004", or null when the year is unknown. */
export const describeCompletionYear = project => {
  if (project.completionYear === null) {
    return null;
  }
  const prefix = project.isCompletionYearEstimated ? 'About ' : '';
  return `${prefix}${project.completionYear}`;
};

export const describeBedrooms = bedroomCount => {
  if (bedroomCount === null) {
    return 'Not stated';
  }
  return bedroomCount === 0 ? 'Studio' : formatCount(bedroomCount, 'bedroom');
};

/** Why a sale enters no median, or null for a priced sale. */
export const describeUnpricedSale = sale => {
  if (sale.unitCount > 1) {
    return `Bulk, ${formatCount(sale.unitCount, 'unit')}`;
  }
  if (sale.isPriced) {
    return null;
  }
  return (
    { land: 'Land area', strata: 'Strata area' }[sale.areaBasis] ??
    'Area unclear'
  );
};

export const getProjectIcon = project =>
  project.type === 'landed' ? 'home-outline' : 'office-building-outline';
