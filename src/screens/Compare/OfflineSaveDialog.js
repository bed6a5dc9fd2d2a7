import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ProportionBar } from '../../components/charts/ProportionBar';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { PERIOD_MONTHS_OPTIONS } from '../../constants/limits';
import { palette, spacing } from '../../constants/tokens';
import { formatCount } from '../../domain/format';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useOfflineSave } from '../../hooks/useOfflineSave';
import { buildComparisonRequest } from '../../services/comparisons';

const describeProgress = (status, isConnected) => {
  if (status === 'saved') {
    return {
      icon: 'check',
      tone: 'gain',
      title: 'Ready to use offline',
      detail:
        'This comparison and each project’s page and tower view now open with no signal.',
    };
  }
  if (status !== 'failed') {
    return {
      icon: 'cloud-download-outline',
      title: 'Saving…',
      detail: 'Keep this open until every project is saved.',
    };
  }
  return {
    icon: 'cloud-off-outline',
    tone: 'notice',
    title: isConnected ? 'Could not save everything' : 'Needs connection',
    detail: isConnected
      ? 'Check your connection and this device’s free space, then retry.'
      : 'Go online, then retry. What is already saved stays available.',
  };
};

/** Caches the portfolio's comparisons and Project pages while it is open. Closing it cancels. */
export const OfflineSaveDialog = ({ portfolio, onClose }) => {
  const isConnected = useIsConnected();
  const { status, savedCount, saveProjects } = useOfflineSave();
  // Fixed on mount, so that a sync does not restart the download.
  const [projectIds] = useState(portfolio.projectIds);

  const startSaving = useCallback(() => {
    saveProjects(
      projectIds,
      PERIOD_MONTHS_OPTIONS.map(periodMonths =>
        buildComparisonRequest(projectIds, periodMonths),
      ),
    );
  }, [projectIds, saveProjects]);

  useEffect(startSaving, [startSaving]);

  const progressText = `${savedCount} of ${formatCount(projectIds.length, 'project')} saved`;
  return (
    <Dialog
      title="Save for offline"
      subtitle={portfolio.name}
      hasUnsavedInput={status === 'saving'}
      onClose={onClose}
      actions={
        <>
          {status === 'saved' ? (
            <ActionButton label="Done" onPress={onClose} />
          ) : (
            <ActionButton label="Cancel" variant="neutral" onPress={onClose} />
          )}
          {status === 'failed' && (
            <ActionButton label="Retry" icon="refresh" onPress={startSaving} />
          )}
        </>
      }
    >
      <ListRow role="status" {...describeProgress(status, isConnected)} />
      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        style={styles.progress}
      >
        <ProportionBar
          fraction={savedCount / projectIds.length}
          color={status === 'saved' ? palette.gain : palette.brand}
        />
        <AppText variant="caption">{progressText}</AppText>
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
