import { StyleSheet, View } from 'react-native';

import { LIMIT_TITLE } from '../../domain/portfolios';
import { ErrorBanner } from '../ErrorBanner';
import { NoticeBanner } from '../NoticeBanner';

/** Why projects were not added. It goes in a dialog's `actions`, where it cannot scroll out of view. */
export const AdditionProblem = ({ limitMessage, errorMessage }) => (
  <View style={styles.problem}>
    {errorMessage ? (
      <ErrorBanner message={errorMessage} />
    ) : (
      <NoticeBanner
        icon="alert-outline"
        title={LIMIT_TITLE}
        message={limitMessage}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  problem: { width: '100%' },
});
