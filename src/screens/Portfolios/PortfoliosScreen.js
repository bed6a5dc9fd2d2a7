import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { NoticeBanner } from '../../components/NoticeBanner';
import {
  CreatePortfolioDialog,
  DeletePortfolioDialog,
  RenamePortfolioDialog,
} from '../../components/portfolios/PortfolioDialogs';
import { NoPortfolios } from '../../components/portfolios/PortfolioPrompt';
import { ScreenLayout } from '../../components/ScreenLayout';
import { spacing } from '../../constants/tokens';
import { formatCount } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { usePortfolio, usePortfolios } from '../../hooks/usePortfolios';
import { useSession } from '../../hooks/useSession';
import { PortfolioCard } from './PortfolioCard';

const MIN_CARD_WIDTH = 360;

const SignInNotice = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.cell}>
      <NoticeBanner
        icon="cloud-sync-outline"
        tone="info"
        message="Sign in to have your portfolios on all your devices."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </View>
  );
};

export const PortfoliosScreen = ({ navigation }) => {
  const portfolios = usePortfolios();
  const { user } = useSession();
  const { width, fontScale } = useLayout();
  const [dialog, setDialog] = useState(null);
  const editedPortfolio = usePortfolio(dialog?.portfolioId);
  const isEmpty = portfolios.length === 0;
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_CARD_WIDTH * fontScale)),
  );

  const closeDialog = () => setDialog(null);
  const startCreating = () => setDialog({ name: 'create' });
  const openPortfolio = portfolio =>
    navigation.popTo('Tabs', {
      screen: 'Compare',
      params: { portfolioId: portfolio.id },
    });

  const renderCard = ({ item }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <PortfolioCard
        portfolio={item}
        onOpen={() => openPortfolio(item)}
        onRename={() => setDialog({ name: 'rename', portfolioId: item.id })}
        onDelete={() => setDialog({ name: 'delete', portfolioId: item.id })}
      />
    </View>
  );

  const createAction = {
    label: 'New portfolio',
    icon: 'plus',
    isPrimary: true,
    onPress: startCreating,
  };

  return (
    <ScreenLayout
      title="Portfolios"
      subtitle={!isEmpty && formatCount(portfolios.length, 'portfolio')}
      actions={isEmpty ? [] : [createAction]}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <NoPortfolios onCreate={startCreating} />
      ) : (
        <FlatList
          // FlatList cannot change `numColumns` while it is mounted.
          key={columnCount}
          numColumns={columnCount}
          data={portfolios}
          renderItem={renderCard}
          initialNumToRender={6}
          windowSize={3}
          ListFooterComponent={user ? null : <SignInNotice />}
          style={styles.list}
        />
      )}
      {dialog?.name === 'create' && (
        <CreatePortfolioDialog
          onCreated={openPortfolio}
          onClose={closeDialog}
        />
      )}
      {editedPortfolio && dialog.name === 'rename' && (
        <RenamePortfolioDialog
          portfolio={editedPortfolio}
          onClose={closeDialog}
        />
      )}
      {editedPortfolio && dialog.name === 'delete' && (
        <DeletePortfolioDialog
          portfolio={editedPortfolio}
          onClose={closeDialog}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  list: { margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
