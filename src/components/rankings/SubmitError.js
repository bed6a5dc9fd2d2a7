import { StyleSheet } from 'react-native';

import { palette } from '../../constants/tokens';
import { AppText } from '../AppText';

/**
 * Says why a formik `form` was not submitted, or shows `errorMessage`. It belongs among a dialog's
 * actions, because the invalid field can be scrolled out of view.
 */
export const SubmitError = ({ form, errorMessage }) => {
  const isRefused = form.submitCount > 0 && !form.isValid;
  const message = isRefused ? 'Check the marked field above' : errorMessage;
  return message ? (
    <AppText
      variant="label"
      color={palette.loss}
      role="alert"
      style={styles.text}
    >
      {message}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
});
