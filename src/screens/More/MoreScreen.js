import { CardColumns } from '../../components/CardColumns';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useLayout } from '../../hooks/useLayout';
import { usePreparedBy } from '../../hooks/usePreparedBy';
import { useSession } from '../../hooks/useSession';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { FailedChanges } from './FailedChanges';
import { RowGroup } from './RowGroup';
import { SettingsGroup } from './SettingsGroup';

const summarizePreparedBy = preparedBy =>
  preparedBy
    ? Object.values(preparedBy).filter(Boolean).slice(0, 2).join(' · ')
    : 'Add your name and agency to your reports';

export const MoreScreen = ({ navigation }) => {
  const { isWide } = useLayout();
  const { user } = useSession();
  const preparedBy = usePreparedBy();

  const toolRows = [
    {
      icon: 'calculator-variant-outline',
      title: 'Calculators',
      detail: 'Mortgage, yield, buying costs and affordability',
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
  const accountActions = user && <AccountActions user={user} />;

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
            {isWide && accountActions}
          </>
        }
        end={
          <>
            <RowGroup title="Tools" rows={toolRows} />
            <SettingsGroup />
            {!isWide && accountActions}
          </>
        }
      />
    </ScreenLayout>
  );
};
