import { MAX_SEARCH_LENGTH } from '../constants/limits';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A search box with a clear button. `label` is also its placeholder. */
export const SearchField = ({ label, value, onChangeText, ...props }) => (
  <TextField
    label={label}
    isLabelHidden
    placeholder={label}
    icon="magnify"
    value={value}
    onChangeText={onChangeText}
    maxLength={MAX_SEARCH_LENGTH}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    accessory={
      value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...props}
  />
);
