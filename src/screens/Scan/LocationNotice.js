import { ActionButton } from '../../components/ActionButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useServices } from '../../hooks/useServices';

/** Says what happened to a request for the device's position, and offers its remedy. */
export const LocationNotice = ({ notice, onRetry }) => {
  const { location } = useServices().adapters;
  const enqueueToast = useEnqueueToast();

  const openSettings = () =>
    location
      .openSettings()
      .catch(() => enqueueToast("Couldn't open Settings", 'error'));
  const action = {
    settings: {
      label: 'Open settings',
      icon: 'cog-outline',
      onPress: openSettings,
    },
    retry: { label: 'Try again', icon: 'refresh', onPress: onRetry },
  }[notice.remedy];

  return (
    <>
      <NoticeBanner
        icon="map-marker-alert-outline"
        title={notice.title}
        message={notice.message}
      />
      {action && <ActionButton variant="secondary" {...action} />}
    </>
  );
};
