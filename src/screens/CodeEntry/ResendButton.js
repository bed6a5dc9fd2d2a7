import { useEffect, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RESEND_DELAY_SECONDS } from '../../constants/limits';
import { palette } from '../../constants/tokens';
import { useServices } from '../../hooks/useServices';

const TICK_MS = 250;

/** Counts down from its mount. It reads the clock, since timers pause while the user is in the mail app. */
export const ResendButton = props => {
  const { clock } = useServices().adapters;
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const startTime = clock.getTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((clock.getTime() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return remainingSeconds > 0 ? (
    <AppText color={palette.textOnFill} role="timer">
      New code in {remainingSeconds}s
    </AppText>
  ) : (
    <ActionButton label="Send a new code" variant="plain" {...props} />
  );
};
