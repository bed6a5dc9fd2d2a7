import { useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '../../components/SearchField';
import { MIN_SEARCH_LENGTH } from '../../constants/limits';
import { palette, radii, shadows, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { MarketSummary } from './MarketSummary';
import { QuickActions } from './QuickActions';
import { RecentProjects } from './RecentProjects';
import { SearchBanner } from './SearchBanner';
import { SearchSuggestions } from './SearchSuggestions';

const SEARCH_FIELD_HEIGHT = 56;
const MARKET_COLUMN_WIDTH = 406;
const MIN_FULL_BANNER_WINDOW_HEIGHT = 600;

export const ProjectSearchScreen = () => {
  const insets = useSafeAreaInsets();
  const { isWide, gutter, height } = useLayout();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim().length >= MIN_SEARCH_LENGTH;
  const sidePadding = {
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SearchBanner
        isCompact={isSearching || height < MIN_FULL_BANNER_WINDOW_HEIGHT}
        style={sidePadding}
      />
      <View
        style={[
          styles.search,
          sidePadding,
          isWide && !isSearching && styles.narrowSearch,
        ]}
      >
        <SearchField
          label="Project, street or postal sector"
          value={searchText}
          onChangeText={setSearchText}
          boxStyle={styles.searchBox}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, sidePadding]}
      >
        {isSearching ? (
          <SearchSuggestions searchText={searchText} />
        ) : (
          <>
            <QuickActions />
            <View style={[styles.sections, isWide && styles.columns]}>
              <RecentProjects
                style={isWide ? styles.recentColumn : styles.stackedSection}
              />
              <MarketSummary
                style={isWide ? styles.marketColumn : styles.stackedSection}
              />
            </View>
          </>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  search: { zIndex: 1, marginTop: -SEARCH_FIELD_HEIGHT / 2 },
  narrowSearch: { marginRight: MARKET_COLUMN_WIDTH + spacing.lg },
  searchBox: {
    minHeight: SEARCH_FIELD_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderColor: palette.surface,
    borderRadius: radii.lg,
    boxShadow: shadows.raised,
  },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  sections: { flexGrow: 1, rowGap: spacing.sm, columnGap: spacing.lg },
  columns: { flexDirection: 'row' },
  stackedSection: { flexGrow: 1 },
  recentColumn: { flex: 1 },
  marketColumn: { width: MARKET_COLUMN_WIDTH },
});
