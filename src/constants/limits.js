export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_CACHE_BYTES = 200 * 1024 * 1024;

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEARCH_RESULTS = 20;
export const MAX_RECENT_PROJECTS = 12;

export const PERIOD_MONTHS_OPTIONS = [12, 24, 60];

export const MAX_NAME_LENGTH = 40;
export const MAX_PORTFOLIO_PROJECTS = 20;
export const MAX_RECORDS_PER_COLLECTION = 500;

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;
