import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

const SYNCED_DETAIL = 'Will sync to your other devices';
const LOCAL_DETAIL = 'Will stay on this device, under your account';

const listOfferRows = offer =>
  [
    offer.portfolioCount > 0 && {
      icon: 'scale-balance',
      title: formatCount(offer.portfolioCount, 'portfolio'),
      detail: SYNCED_DETAIL,
    },
    offer.filterCount > 0 && {
      icon: 'filter-variant',
      title: formatCount(offer.filterCount, 'saved filter'),
      detail: SYNCED_DETAIL,
    },
    offer.reportCount > 0 && {
      icon: 'file-document-outline',
      title: formatCount(offer.reportCount, 'report'),
      detail: LOCAL_DETAIL,
    },
    offer.hasPreparedBy && {
      icon: 'card-account-details-outline',
      title: '“Prepared by” details',
      detail: LOCAL_DETAIL,
    },
  ].filter(Boolean);

export const MergeOfferDialog = ({ offer, email, onDone }) => {
  const { session } = useServices();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const mergeGuestData = () =>
    runAction(async () => {
      await session.mergeGuestData();
      onDone();
    });

  return (
    <Dialog
      title="Add your guest work to this account?"
      subtitle={email}
      hasUnsavedInput
      onClose={onDone}
      actions={
        <>
          <ActionButton
            label="Keep separate"
            variant="neutral"
            isDisabled={isBusy}
            onPress={onDone}
          />
          <ActionButton
            label="Add to my account"
            isBusy={isBusy}
            onPress={mergeGuestData}
          />
        </>
      }
    >
      <View>
        {listOfferRows(offer).map((row, index) => (
          <ListRow key={row.icon} hasDivider={index > 0} {...row} />
        ))}
      </View>
      <AppText>
        If you keep it separate, you'll see it again when you sign out.
      </AppText>
      <ErrorBanner message={errorMessage} />
    </Dialog>
  );
};
