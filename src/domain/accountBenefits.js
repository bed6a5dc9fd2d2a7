export const ACCOUNT_BENEFITS = [
  { icon: 'sync', title: 'Portfolios and saved filters stay in sync' },
  { icon: 'cloud-off-outline', title: 'Changes made offline catch up later' },
  { icon: 'key-outline', title: 'A code by email, never a password' },
];
