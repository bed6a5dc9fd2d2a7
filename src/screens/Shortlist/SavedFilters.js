import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ConfirmActionDialog } from '../../components/ConfirmActionDialog';
import { Dialog } from '../../components/Dialog';
import { spacing } from '../../constants/tokens';
import { readSavedFilter } from '../../domain/rankings/shortlistSettings';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { FilterEditorDialog } from './FilterEditorDialog';
import { SavedFilterList } from './SavedFilterList';

const SaveButton = ({ variant, onDialogChange }) => (
  <ActionButton
    label="Save current filter"
    icon="bookmark-plus-outline"
    variant={variant}
    onPress={() => onDialogChange({ name: 'create' })}
  />
);

/** The saved filters as a card in a wide window, otherwise a button that opens them in a dialog. */
export const SavedFilters = props => {
  const { isWide, isPhone } = useLayout();
  const { onDialogChange } = props;
  return isWide ? (
    <Card title="Saved filters" style={styles.card}>
      <SavedFilterList {...props} />
      <SaveButton variant="secondary" onDialogChange={onDialogChange} />
    </Card>
  ) : (
    <ActionButton
      label={isPhone ? 'Saved' : 'Saved filters'}
      aria-label="Saved filters"
      icon="bookmark-outline"
      variant="secondary"
      onPress={() => onDialogChange({ name: 'list' })}
    />
  );
};

/** Renders `dialog`: `{name: 'list' | 'create'}` or `{name: 'edit' | 'delete', filter}`. */
export const SavedFiltersDialog = ({ dialog, ...props }) => {
  const { savedFilters } = useServices();
  const { settings, onApply, onDialogChange } = props;
  const { name, filter } = dialog;
  const closeDialog = () => onDialogChange(null);

  if (name === 'list') {
    return (
      <Dialog
        title="Saved filters"
        onClose={closeDialog}
        actions={<SaveButton onDialogChange={onDialogChange} />}
      >
        <SavedFilterList {...props} />
      </Dialog>
    );
  }
  if (name === 'delete') {
    return (
      <ConfirmActionDialog
        title="Delete this filter?"
        message={`“${filter.name}” will be removed from your saved filters.`}
        confirmLabel="Delete"
        action={() => savedFilters.deleteFilter(filter.id)}
        successMessage="Filter deleted"
        onClose={closeDialog}
      />
    );
  }
  return (
    <FilterEditorDialog
      filter={filter}
      settings={filter ? readSavedFilter(filter) : settings}
      onSaved={onApply}
      onClose={closeDialog}
    />
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
});
