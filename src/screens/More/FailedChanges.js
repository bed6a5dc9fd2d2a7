import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeSyncFailure } from '../../services/errorMessages';
import { RowGroup } from './RowGroup';

/** The changes that the server refused, each with a way to discard it. */
export const FailedChanges = () => {
  const { sync } = useServices();
  const { failedChanges } = useSyncStatus();
  const [selectedChange, setSelectedChange] = useState(null);

  if (failedChanges.length === 0) {
    return null;
  }

  const rows = failedChanges.map(change => ({
    id: change.id,
    icon: 'cloud-alert-outline',
    tone: 'loss',
    title: change.name,
    detail: describeSyncFailure(change),
    accessory: (
      <ActionButton
        label="Discard"
        variant="neutral"
        onPress={() => setSelectedChange(change)}
      />
    ),
  }));

  return (
    <>
      <RowGroup title="Not synced" rows={rows} />
      {selectedChange && (
        <ConfirmActionDialog
          title="Discard this change?"
          message={`“${selectedChange.name}” goes back to how it is in your account. If it never synced, it is removed.`}
          confirmLabel="Discard change"
          successMessage="Change discarded"
          action={() => sync.discardChange(selectedChange)}
          onClose={() => setSelectedChange(null)}
        />
      )}
    </>
  );
};
