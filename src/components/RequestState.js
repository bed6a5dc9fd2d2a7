import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/tokens';
import { formatDay } from '../domain/dates';
import { NoticeBanner } from './NoticeBanner';
import { SkeletonRows } from './Skeleton';
import { StatusMessage } from './StatusMessage';

/** The oldest `savedAt` among `queries`, or null when none of them shows a cached fallback. */
export const getSavedAt = queries =>
  queries
    .map(query => query.savedAt)
    .filter(Boolean)
    .sort()[0] ?? null;

/** "Saved on <date>" while any of `queries` shows a cached fallback, with Retry after a 5xx. */
export const SavedBanner = ({ queries, style }) => {
  const savedAt = getSavedAt(queries);
  if (savedAt === null) {
    return null;
  }
  const failedQueries = queries.filter(query => query.hasServerError);
  const hasServerError = failedQueries.length > 0;
  const retryAll = () => failedQueries.forEach(query => query.retry());
  return (
    <NoticeBanner
      icon={hasServerError ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={`Saved on ${formatDay(savedAt)}`}
      message={hasServerError && 'The latest figures could not be loaded.'}
      action={hasServerError && { label: 'Retry', onPress: retryAll }}
      style={style}
    />
  );
};

const FAILURES = {
  needsConnection: {
    icon: 'cloud-off-outline',
    tone: 'notice',
    title: 'Needs connection',
    message:
      'This is not saved on your device yet. Open it once online and it stays available offline.',
  },
  notFound: {
    icon: 'map-marker-question-outline',
    title: 'No longer available',
    message:
      'This is not in the current records. Go back and search for it by name.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'loss',
    title: 'Something went wrong',
    message: 'We could not load this. Try again in a moment.',
  },
};

/**
 * Renders `children(data)` once `query` has data, and until then its skeleton or its failure.
 * `onRetry` replaces `query.retry` when a screen retries several queries together.
 */
export const RequestState = ({
  query,
  skeleton = <SkeletonRows style={styles.rows} />,
  onRetry = query.retry,
  children,
}) => {
  if (query.status === 'ready') {
    return children(query.data);
  }
  const failure = FAILURES[query.status];
  if (!failure) {
    return (
      <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  const retryAction = {
    label: 'Retry',
    icon: 'refresh',
    isBusy: query.isRefreshing,
    onPress: () => onRetry(),
  };
  return (
    <StatusMessage
      {...failure}
      action={query.status !== 'notFound' && retryAction}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1 },
  rows: { padding: spacing.lg },
});
