import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useServices } from '../../hooks/useServices';

export const DeleteFilterDialog = ({ filter, onClose }) => {
  const { savedFilters } = useServices();
  const enqueueToast = useEnqueueToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();

  const deleteFilter = async () => {
    await savedFilters.deleteFilter(filter.id);
    enqueueToast('Filter deleted');
    onClose();
  };

  return (
    <ConfirmDialog
      title="Delete this filter?"
      message={`“${filter.name}” will be removed from your saved filters.`}
      confirmLabel="Delete"
      isBusy={isBusy}
      onConfirm={() => runAction(deleteFilter)}
      onClose={onClose}
    >
      <ErrorBanner message={errorMessage} />
    </ConfirmDialog>
  );
};
