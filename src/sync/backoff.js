const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with `failureCount`; the jitter keeps devices from retrying together. */
export const computeBackoffMs = failureCount =>
  Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount) *
  (0.5 + Math.random() / 2);
