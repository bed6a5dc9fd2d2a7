import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SyncStatusPill } from '../../components/SyncStatusPill';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import {
  buildShortlistParams,
  describeShortlistSettings,
  readSavedFilter,
} from '../../domain/rankings/shortlistSettings';
import { useSavedFilters } from '../../hooks/useSavedFilters';
import { useUnit } from '../../hooks/useUnit';
import { buildRequestUrl } from '../../services/requestUrl';

const buildSettingsKey = settings =>
  buildRequestUrl({ path: '', params: buildShortlistParams(settings) });

/** The saved filters, marking those that equal the current `settings`. */
export const SavedFilterList = ({ settings, onApply, onDialogChange }) => {
  const filters = useSavedFilters();
  const unit = useUnit();
  if (filters.length === 0) {
    return (
      <AppText color={palette.textOnFill}>
        No saved filters yet. Set a budget, district or yield under Filters,
        then save it to run again in one tap.
      </AppText>
    );
  }
  return (
    <View>
      {filters.map(filter => {
        const filterSettings = readSavedFilter(filter);
        const isApplied =
          buildSettingsKey(filterSettings) === buildSettingsKey(settings);
        return (
          <View key={filter.id} testID="saved-filter" style={styles.row}>
            <Touchable
              role="radio"
              aria-checked={isApplied}
              onPress={() => {
                onApply(filterSettings);
                onDialogChange(null);
              }}
              style={styles.texts}
            >
              <AppText
                variant="bodyStrong"
                color={isApplied ? palette.action : undefined}
              >
                {isApplied && '✓ '}
                {filter.name}
              </AppText>
              <AppText variant="caption">
                {describeShortlistSettings(filterSettings, unit)}
              </AppText>
            </Touchable>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${filter.name}`}
              onPress={() => onDialogChange({ name: 'edit', filter })}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${filter.name}`}
              onPress={() => onDialogChange({ name: 'delete', filter })}
            />
          </View>
        );
      })}
      <SyncStatusPill style={styles.status} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  status: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
