import { useEffect, useState } from 'react';

import { CardColumns } from '../../components/CardColumns';
import { NotesCard } from '../../components/NotesCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ACCOUNT_BENEFITS } from '../../domain/accountBenefits';
import { useLayout } from '../../hooks/useLayout';
import { usePreparedBy } from '../../hooks/usePreparedBy';
import { useSession } from '../../hooks/useSession';
import { AccountCard } from './AccountCard';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { FailedChanges } from './FailedChanges';
import { RowGroup } from './RowGroup';
import { SettingsGroup } from './SettingsGroup';
import { SignOutDialog } from './SignOutDialog';

const summarizePreparedBy = preparedBy =>
  preparedBy
    ? Object.values(preparedBy).filter(Boolean).slice(0, 2).join(' · ')
    : 'Add your name and agency to your reports';

export const MoreScreen = ({ navigation }) => {
  const { isWide } = useLayout();
  const { user } = useSession();
  const preparedBy = usePreparedBy();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  // A dialog opened for one account must not reappear for the next.
  useEffect(() => setOpenDialog(null), [user]);

  const toolRows = [
    {
      icon: 'calculator-variant-outline',
      title: 'Calculators',
      detail: 'Mortgage, yield, duties and budget',
      onPress: () => navigation.navigate('Calculators'),
    },
    {
      icon: 'file-document-outline',
      title: 'Reports',
      detail: 'Open and share the PDFs you have made',
      onPress: () => navigation.navigate('Reports'),
    },
    {
      icon: 'card-account-details-outline',
      title: 'Prepared by',
      detail: summarizePreparedBy(preparedBy),
      onPress: () => navigation.navigate('PreparedBy'),
    },
  ];
  const accountRows = [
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
  const accountGroup = user && <RowGroup title="Account" rows={accountRows} />;

  return (
    <ScreenLayout
      title="More"
      subtitle="Your account, tools and settings"
      isScrollable
    >
      <CardColumns
        start={
          <>
            <AccountCard />
            <FailedChanges />
            {isWide && accountGroup}
            {isWide && !user && (
              <NotesCard title="With an account" notes={ACCOUNT_BENEFITS} />
            )}
          </>
        }
        end={
          <>
            <RowGroup title="Tools" rows={toolRows} />
            <SettingsGroup />
            {!isWide && accountGroup}
          </>
        }
      />
      {user && openDialog === 'signOut' && (
        <SignOutDialog onClose={closeDialog} />
      )}
      {user && openDialog === 'deleteAccount' && (
        <DeleteAccountDialog email={user.email} onClose={closeDialog} />
      )}
    </ScreenLayout>
  );
};
