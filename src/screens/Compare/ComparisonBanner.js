import { NoticeBanner } from '../../components/NoticeBanner';
import { SavedBanner } from '../../components/RequestState';
import { describeUnsavedRows } from '../../domain/compare/rows';

/** Says how old the rows are and why some have no figures. */
export const ComparisonBanner = ({ comparison }) => {
  const unsavedRowsText = describeUnsavedRows(comparison.rows);
  const retryAction = { label: 'Retry', onPress: () => comparison.retry() };
  return (
    <>
      <SavedBanner queries={[comparison]} />
      {unsavedRowsText && (
        <NoticeBanner
          icon="wifi-off"
          tone="info"
          title={unsavedRowsText}
          message="The missing figures load as soon as you are back online."
          action={retryAction}
        />
      )}
      {comparison.hasServerError && comparison.savedAt === null && (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="loss"
          title="Something went wrong"
          message="We could not load the figures. Try again in a moment."
          action={retryAction}
        />
      )}
    </>
  );
};
