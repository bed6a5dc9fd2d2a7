/** The name and icon of each `kind` of report. */
export const REPORT_KINDS = {
  project: { label: 'Project report', icon: 'office-building-outline' },
  tower: { label: 'Tower view', icon: 'view-grid-outline' },
  scan: { label: 'Location scan', icon: 'radar' },
  compare: { label: 'Comparison', icon: 'scale-balance' },
  shortlist: { label: 'Shortlist', icon: 'filter-variant' },
  priceCheck: { label: 'Price check', icon: 'cash-check' },
};
