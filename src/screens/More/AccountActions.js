import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { ConfirmActionDialog } from './ConfirmActionDialog';
import { RowGroup } from './RowGroup';
import { SignOutDialog } from './SignOutDialog';

export const AccountActions = ({ user }) => {
  const { session } = useServices();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const rows = [
    {
      icon: 'logout',
      title: 'Sign out',
      detail: 'Carry on as a guest',
      onPress: () => setOpenDialog('signOut'),
    },
    {
      icon: 'account-remove-outline',
      tone: 'loss',
      title: 'Delete account',
      detail: 'Remove your account and everything in it',
      onPress: () => setOpenDialog('deleteAccount'),
    },
  ];

  return (
    <>
      <RowGroup title="Account" rows={rows} />
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && (
        <ConfirmActionDialog
          title="Delete your account?"
          message={`This deletes ${user.email} with its portfolios and saved filters, and its reports on this device. It can't be undone.`}
          confirmLabel="Delete account"
          successMessage="Account deleted"
          action={session.deleteAccount}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
