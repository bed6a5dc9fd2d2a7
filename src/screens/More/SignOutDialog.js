import { useEffect, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { formatCount } from '../../domain/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const describeSignOut = ({ unsentCount, isSending }) => {
  if (unsentCount === 0) {
    return 'Your portfolios, saved filters and reports will be hidden on this device until you sign in again.';
  }
  const changes = formatCount(unsentCount, 'change');
  return isSending
    ? `Sending ${changes} to your account…`
    : `${changes} couldn't be sent to your account. You can keep your changes on this device for the next time you sign in, or discard them.`;
};

/** Tries to send the queued writes first, and asks what to do with any that remain. */
export const SignOutDialog = ({ onClose }) => {
  const { session, sync } = useServices();
  const enqueueToast = useEnqueueToast();
  const { waitingCount, failedChanges } = useSyncStatus();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [isSending, setIsSending] = useState(true);
  const unsentCount = waitingCount + failedChanges.length;
  const hasUnsentChanges = unsentCount > 0 && !isSending;

  useEffect(() => {
    sync.requestSync().then(() => setIsSending(false));
  }, [sync]);

  const signOut = options =>
    runAction(async () => {
      await session.signOut(options);
      enqueueToast("You're signed out");
      onClose();
    });

  return (
    <Dialog
      title={hasUnsentChanges ? "Some changes haven't synced" : 'Sign out?'}
      onClose={onClose}
      actions={
        <>
          <ActionButton
            label="Stay signed in"
            variant="neutral"
            onPress={onClose}
          />
          {hasUnsentChanges && (
            <ActionButton
              label="Discard and sign out"
              variant="danger"
              isDisabled={isBusy}
              onPress={() => signOut({ discardsChanges: true })}
            />
          )}
          <ActionButton
            label={hasUnsentChanges ? 'Keep and sign out' : 'Sign out'}
            isBusy={isBusy || (isSending && unsentCount > 0)}
            onPress={() => signOut()}
          />
        </>
      }
    >
      <AppText>{describeSignOut({ unsentCount, isSending })}</AppText>
      <ErrorBanner message={errorMessage} />
    </Dialog>
  );
};
