import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_CACHE_BYTES } from '../../constants/limits';
import { formatByteSize } from '../../domain/format';
import { useServices } from '../../hooks/useServices';
import { useUnit } from '../../hooks/useUnit';
import { RowGroup } from './RowGroup';

const UNIT_OPTIONS = [
  { value: 'psf', label: 'psf' },
  { value: 'psm', label: 'psm' },
];

const UNIT_DETAILS = {
  psf: 'Prices per square foot',
  psm: 'Prices per square metre',
};

const CACHE_LIMIT_LABEL = `${MAX_CACHE_BYTES / 1024 ** 2} MB`;

export const SettingsGroup = () => {
  const navigation = useNavigation();
  const { offlineStorage, stores } = useServices();
  const unit = useUnit();
  const [cacheBytes, setCacheBytes] = useState(0);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  const loadCacheSize = useCallback(() => {
    offlineStorage.getSizeBytes().then(setCacheBytes);
  }, [offlineStorage]);
  useFocusEffect(loadCacheSize);

  const rows = [
    {
      icon: 'ruler-square',
      title: 'Units',
      detail: UNIT_DETAILS[unit],
      accessory: (
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={stores.settings.getState().setUnit}
          style={styles.units}
        />
      ),
    },
    {
      icon: 'cloud-download-outline',
      title: 'Offline cache',
      detail: `${formatByteSize(cacheBytes)} of ${CACHE_LIMIT_LABEL} used`,
      accessory: (
        <ActionButton
          label="Clear"
          variant="secondary"
          isDisabled={cacheBytes === 0}
          onPress={() => setIsClearDialogOpen(true)}
        />
      ),
    },
    {
      icon: 'information-outline',
      title: 'About',
      detail: 'Data sources and how each measure is computed',
      onPress: () => navigation.navigate('About'),
    },
  ];

  return (
    <>
      <RowGroup title="Settings" rows={rows} />
      {isClearDialogOpen && (
        <ConfirmActionDialog
          title="Clear the offline cache?"
          message="Pages you have viewed will need a connection to open again. Your portfolios, saved filters and reports are kept."
          confirmLabel="Clear cache"
          successMessage="Cache cleared"
          action={() => offlineStorage.clearMarketData().then(loadCacheSize)}
          onClose={() => setIsClearDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  units: { minWidth: 124 },
});
