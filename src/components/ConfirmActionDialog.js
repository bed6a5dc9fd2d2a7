import { useAsyncAction } from '../hooks/useAsyncAction';
import { useEnqueueToast } from '../hooks/useEnqueueToast';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorBanner } from './ErrorBanner';

/** Confirms and runs an async `action`. It stays open with the error if the action fails. */
export const ConfirmActionDialog = ({
  action,
  successMessage,
  onClose,
  ...props
}) => {
  const enqueueToast = useEnqueueToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const confirmAction = () =>
    runAction(async () => {
      await action();
      enqueueToast(successMessage);
      onClose();
    });

  return (
    <ConfirmDialog
      isBusy={isBusy}
      onConfirm={confirmAction}
      onClose={() => !isBusy && onClose()}
      {...props}
    >
      <ErrorBanner message={errorMessage} />
    </ConfirmDialog>
  );
};
