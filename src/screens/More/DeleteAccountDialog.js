import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { useServices } from '../../hooks/useServices';

export const DeleteAccountDialog = ({ email, onClose }) => {
  const { session } = useServices();
  return (
    <ConfirmActionDialog
      title="Delete your account?"
      message={`This deletes ${email} with its portfolios and saved filters, and its reports on every device that is signed in. It can't be undone.`}
      confirmLabel="Delete account"
      successMessage="Account deleted"
      action={session.deleteAccount}
      onClose={onClose}
    />
  );
};
