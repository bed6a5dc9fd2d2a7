import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { ActionButton } from '../ActionButton';
import { AddToPortfolioDialog } from '../AddToPortfolioDialog';
import { AppText } from '../AppText';

/** The footer while rows are being selected. Adding them opens Compare on the same `periodMonths`. */
export const SelectionBar = ({ selection, periodMonths }) => {
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { projects, stop } = selection;

  const openComparison = portfolio => {
    stop();
    navigation.navigate('Compare', { portfolioId: portfolio.id, periodMonths });
  };

  return (
    <>
      <AppText variant="bodyStrong" role="status" style={styles.count}>
        {projects.length === 0
          ? 'Tap the projects to add'
          : `${projects.length} selected`}
      </AppText>
      <ActionButton
        label="Cancel"
        icon={isPhone ? 'close' : undefined}
        variant="neutral"
        isIconOnly={isPhone}
        onPress={stop}
      />
      <ActionButton
        label="Add to portfolio"
        icon="playlist-plus"
        isDisabled={projects.length === 0}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AddToPortfolioDialog
          projects={projects}
          onAdded={openComparison}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  count: { flex: 1 },
});
