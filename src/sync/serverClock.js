import { parseISO } from 'date-fns';

import { REQUEST_TIMEOUT_MS } from '../constants/limits';

const OFFSET_KEY = 'serverClockOffsetMs';
const MIN_STORED_CHANGE_MS = 1000;

/** Tracks how far the server's clock is ahead of the device's, across restarts. */
export const createServerClock = async ({ clock, settings }) => {
  const storedText = await settings.readItem(OFFSET_KEY).catch(() => null);
  let storedOffsetMs = Number(storedText) || 0;
  let offsetMs = storedOffsetMs;

  return {
    getDeviceTime: () => Math.round(clock.getTime()),

    /** Measures the offset from a response to a request sent at `sentAt`. */
    recordServerTime: ({ serverTime, sentAt }) => {
      const roundTripMs = clock.getTime() - sentAt;
      // A longer round trip means that the app was suspended or the clock was set.
      if (!serverTime || roundTripMs < 0 || roundTripMs > REQUEST_TIMEOUT_MS) {
        return;
      }
      offsetMs = Math.round(
        parseISO(serverTime).getTime() - sentAt - roundTripMs / 2,
      );
      if (Math.abs(offsetMs - storedOffsetMs) >= MIN_STORED_CHANGE_MS) {
        storedOffsetMs = offsetMs;
        // The next response measures it again if this write fails.
        settings.writeItem(OFFSET_KEY, String(offsetMs)).catch(() => {});
      }
    },

    /** Returns `deviceTime` on the server's clock, and later than `previousRecord`. */
    computeUpdatedAt: ({ deviceTime, previousRecord }) => {
      const minimumTime = previousRecord
        ? parseISO(previousRecord.updatedAt).getTime() + 1
        : 0;
      return new Date(
        Math.max(deviceTime + offsetMs, minimumTime),
      ).toISOString();
    },
  };
};
