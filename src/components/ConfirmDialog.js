import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

/** Asks before a destructive action. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}) => (
  <Dialog
    title={title}
    onClose={onClose}
    actions={
      <>
        <ActionButton label="Cancel" variant="neutral" onPress={onClose} />
        <ActionButton
          label={confirmLabel}
          variant="danger"
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </>
    }
  >
    <AppText>{message}</AppText>
    {children}
  </Dialog>
);
