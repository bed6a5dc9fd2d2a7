import { ValidationError } from 'yup';

import { MAX_RECORDS_PER_COLLECTION } from '../constants/limits';
import { RequestError } from './RequestError';

const DISK_FULL_MESSAGE =
  'This device is out of space. Free some up and try again.';

const MESSAGES_BY_CODE = {
  diskFull: DISK_FULL_MESSAGE,
  fileMissing:
    'That PDF is no longer on this device, so it was removed from Reports. Create it again from its page.',
  invalid_code:
    'That code is wrong or has expired. Check it, or send a new one.',
  mail_unavailable: "We couldn't send the email. Try again in a few minutes.",
  noViewer:
    'No app on this device can open PDFs. Install a PDF viewer, or share the report.',
  recordLimit: `You can keep up to ${MAX_RECORDS_PER_COLLECTION}. Delete one to make room.`,
  recordMissing: 'This was deleted on another device.',
  timeout: 'That took too long. Try again.',
  unauthorized: "You've been signed out. Sign in and try again.",
};

const SYNC_FAILURE_MESSAGES = {
  clock_skew:
    "It was saved while this device's clock was wrong. Edit it again to sync it.",
  record_limit_exceeded: `Your account holds up to ${MAX_RECORDS_PER_COLLECTION}. Delete one, then edit this again.`,
};

const describeRequestError = ({ isConnectionFailure, status, body }) => {
  if (isConnectionFailure) {
    return "Couldn't reach Storeyline. Check your connection and try again.";
  }
  if (status === 429) {
    const minutes = Math.ceil((body?.retryAfterSeconds ?? 0) / 60);
    return `Too many tries. Wait ${minutes > 1 ? `${minutes} minutes` : 'a minute'} and try again.`;
  }
  return (
    MESSAGES_BY_CODE[body?.code] ??
    'Something went wrong on our side. Try again.'
  );
};

/** Returns the sentence that tells the user why an action failed. */
export const describeError = error => {
  if (error instanceof ValidationError) {
    return error.message;
  }
  if (error instanceof RequestError) {
    return describeRequestError(error);
  }
  if (/disk is full/i.test(error.message)) {
    return DISK_FULL_MESSAGE;
  }
  return MESSAGES_BY_CODE[error.code] ?? "That didn't work. Try again.";
};

/** Explains one of the sync status's `failedChanges`. */
export const describeSyncFailure = ({ reason, isDeletion }) =>
  isDeletion
    ? "This couldn't be deleted from your account. Discard the change, then delete it again."
    : (SYNC_FAILURE_MESSAGES[reason] ??
      "Your account didn't accept this change. Edit it again, or discard it.");
